// The smaller metadata checks only lengths, and accepts a mobile number with a digit too many.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';
import { Decimal } from './decimal';
import { addIssue, withMessage } from './validationMessages';

/** Converts full-width characters and typographic dashes, as a Chinese keyboard emits, to ASCII. */
export function normalizeTypedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Dash}/gu, '-')
    .replaceAll('。', '.')
    .trim();
}

const GROUPED_NUMBER = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d+)?$/;
const PLAIN_NUMBER = /^(\d+\.?\d*|\.\d+)$/;

function normalizeNumberText(value: string | number): string {
  const text = normalizeTypedText(String(value));
  return GROUPED_NUMBER.test(text) ? text.replace(/[, ]/g, '') : text;
}

const numberText = z
  .union([z.string().max(40), z.number()])
  .transform(normalizeNumberText)
  .pipe(
    z
      .string()
      .min(1, { abort: true })
      .refine(
        (text) => PLAIN_NUMBER.test(text),
        withMessage({ en: 'Enter a number, zero or more.', zh: '请输入不小于 0 的数字。' }),
      ),
  );

/** Lower case, as PostgreSQL returns it, so that ids compare equal as strings. */
export const idField = z.guid().toLowerCase();

/** Trimmed text that may be empty. PostgreSQL cannot store NUL or a lone surrogate. */
export function defineTextField(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (text) => !/[\0\p{Surrogate}]/u.test(text),
      withMessage({ en: 'Contains a character that cannot be saved.', zh: '含有无法保存的字符。' }),
    );
}

export function defineRequiredTextField(maxLength: number) {
  return defineTextField(maxLength).min(1);
}

export function defineDecimalField(maxDecimalPlaces: number, maximum: number) {
  return numberText
    .transform((text) => new Decimal(text))
    .refine(
      (value) => value.decimalPlaces() <= maxDecimalPlaces,
      withMessage({
        en: `At most ${maxDecimalPlaces} decimal places.`,
        zh: `最多 ${maxDecimalPlaces} 位小数。`,
      }),
    )
    .refine(
      (value) => value.lte(maximum),
      withMessage({ en: `At most ${maximum}.`, zh: `不能超过 ${maximum}。` }),
    )
    .transform((value) => value.toFixed());
}

export function definePositiveDecimalField(maxDecimalPlaces: number, maximum: number) {
  return defineDecimalField(maxDecimalPlaces, maximum).refine(
    (value) => value !== '0',
    withMessage({ en: 'Must be more than 0.', zh: '必须大于 0。' }),
  );
}

export const quantityField = defineDecimalField(3, 100_000_000);
export const positiveQuantityField = definePositiveDecimalField(3, 100_000_000);
export const unitPriceField = defineDecimalField(4, 1_000_000);

export function defineIntegerField(minimum: number, maximum: number) {
  return numberText
    .transform(Number)
    .refine(Number.isInteger, withMessage({ en: 'Enter a whole number.', zh: '请输入整数。' }))
    .pipe(z.number().min(minimum).max(maximum));
}

const isSupportedYear = (value: string) => value >= '1900' && value < '2200';
const YEAR_MESSAGE = withMessage({
  en: 'The year must be from 1900 to 2199.',
  zh: '年份须在 1900 至 2199 之间。',
});

export const dayField = z.iso.date({ abort: true }).refine(isSupportedYear, YEAR_MESSAGE);
export const instantField = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isSupportedYear, YEAR_MESSAGE)
  .transform((instant) => new Date(instant).toISOString());

/** Outputs E.164. A number without a country code is Chinese. */
export const phoneField = defineRequiredTextField(40).transform((text, context) => {
  const phone = parsePhoneNumberFromString(normalizeTypedText(text), {
    defaultCountry: 'CN',
    extract: false,
  });
  if (!phone?.isValid()) {
    addIssue(context, { en: 'Enter a valid phone number.', zh: '请输入有效的电话号码。' });
    return z.NEVER;
  }
  return String(phone.number);
});

/** Reads a blank string as null, so that an emptied form field clears the stored value. */
export function defineNullableField<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess(
    (value: z.input<Schema> | null) =>
      typeof value === 'string' && value.trim() === '' ? null : value,
    schema.nullable(),
  );
}

export const reasonField = defineRequiredTextField(500);
export const searchField = defineTextField(100);
