/** 王小芳 becomes 王*芳, 王芳 becomes 王*, and Wang Fang becomes W* F*. */
export function maskName(name: string): string {
  const characters = [...name.replace(/\s/g, '')];
  if (characters.length <= 1) return '*';
  if (/\p{Script=Han}/u.test(name)) {
    return `${characters[0]}*${characters.length > 2 ? characters.at(-1) : ''}`;
  }
  return name
    .split(/\s+/)
    .map(([initial]) => `${initial}*`)
    .join(' ');
}
