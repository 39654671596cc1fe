import type { z } from 'zod';
import type { LocalizedText } from './language';

export const REQUIRED_TEXT: LocalizedText = { en: 'Required.', zh: '必填。' };
const INVALID_TEXT: LocalizedText = { en: 'This value is not valid.', zh: '内容无效。' };

/** Options for `.refine()` that carry the message in both languages. */
export function withMessage(text: LocalizedText, path?: PropertyKey[]) {
  return { params: { text }, path, abort: true };
}

/** Reports an issue from a `.transform()` or `.superRefine()` callback. */
export function addIssue(context: z.RefinementCtx, text: LocalizedText, path: PropertyKey[] = []) {
  context.addIssue({ code: 'custom', params: { text }, path, continue: false });
}

/** `issue.input` must be present: parse with `reportInput`, or call this from an error map. */
export function describeIssue(issue: z.core.$ZodRawIssue | z.core.$ZodIssue): LocalizedText {
  if (issue.code === 'custom') {
    return (issue.params?.text as LocalizedText | undefined) ?? INVALID_TEXT;
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return REQUIRED_TEXT;
  }
  if (issue.code === 'too_big') {
    const maximum = String(issue.maximum);
    return issue.origin === 'string'
      ? { en: `At most ${maximum} characters.`, zh: `最多 ${maximum} 个字符。` }
      : { en: `At most ${maximum}.`, zh: `不能超过 ${maximum}。` };
  }
  if (issue.code === 'too_small') {
    const minimum = String(issue.minimum);
    return { en: `At least ${minimum}.`, zh: `不能少于 ${minimum}。` };
  }
  return INVALID_TEXT;
}
