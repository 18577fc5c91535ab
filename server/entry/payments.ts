import { PayPlatform } from '@online-classes/contract';
import * as z from 'zod';
import { razorpay, RAZORPAY_ADDRESSES } from '../adapters/razorpay';
import type { Payments } from '../src/core/payments';
import { readSettings } from './settings';

const Needed = z.string('is not set. Razorpay needs all three of its settings, or none');
const split = (list: string) => list.split(',').map((item) => item.trim());

const RazorpaySettings = z.object({
  RAZORPAY_KEY_ID: Needed.regex(/^rzp_(test|live)_\w+$/, 'must start with rzp_live_ or rzp_test_'),
  RAZORPAY_KEY_SECRET: Needed,
  RAZORPAY_WEBHOOK_SECRET: Needed,
  RAZORPAY_OLD_WEBHOOK_SECRET: z.string().optional(),
});

const Platforms = z.object({
  PAY_PLATFORMS: z
    .string()
    .transform(split)
    .pipe(z.array(z.enum(PayPlatform.options, 'must list some of web, android and ios, with commas')))
    .default(PayPlatform.options),
});

export function paymentsFromSettings(): Payments | null {
  if (!Object.keys(RazorpaySettings.shape).some((name) => process.env[name])) return null;
  const settings = readSettings(RazorpaySettings.extend(Platforms.shape));
  const gateway = razorpay({
    ...RAZORPAY_ADDRESSES,
    keyId: settings.RAZORPAY_KEY_ID,
    keySecret: settings.RAZORPAY_KEY_SECRET,
    webhookSecrets: [settings.RAZORPAY_WEBHOOK_SECRET, settings.RAZORPAY_OLD_WEBHOOK_SECRET ?? []].flat(),
  });
  return { gateway, platforms: settings.PAY_PLATFORMS };
}
