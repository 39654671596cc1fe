import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type FunctionComponent } from 'react';

/** Like `memo`, for props that are equal objects or arrays without being the same ones. */
export function memoByValue<Props extends object>(component: FunctionComponent<Props>) {
  return memo(component, (previous, next) => replaceEqualDeep(previous, next) === previous);
}
