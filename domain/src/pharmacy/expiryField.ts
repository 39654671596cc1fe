import { z } from 'zod';
import { readDateText } from '../common/dateText';
import { shiftDay } from '../common/days';
import { defineRequiredTextField } from '../common/fields';
import { addIssue } from '../common/validationMessages';

/** Marks the first day on which a batch may no longer be used. */
export const INVALID_FROM_LABEL = '失效期';
const LABEL_PREFIX = /^(失效日?期|有效期至?|效期|exp(iry)?\.?)\s*[:：]?/i;

/** An expiry as the box prints it. Outputs the last day on which the batch may be used. */
export const expiryField = defineRequiredTextField(60).transform((text, context) => {
  const reading = readDateText(text.replace(LABEL_PREFIX, '').trim());
  if ('problem' in reading) {
    addIssue(context, reading.problem);
    return z.NEVER;
  }
  return text.startsWith('失效') ? shiftDay(reading.firstDay, -1) : reading.lastDay;
});
