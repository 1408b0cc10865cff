import { amountMinorSchema, billingPlanSchema, currencySchema } from '@kinpurse/domain';
import * as v from 'valibot';

const urlSchema = v.pipe(v.string(), v.url());

const settingsSchema = v.object({
  checkoutUrl: urlSchema,
  portalUrl: urlSchema,
  webhookSecret: v.pipe(v.string(), v.nonEmpty('webhookSecret is required with checkoutUrl')),
  offersJson: v.pipe(
    v.string(),
    v.parseJson(),
    v.array(
      v.object({
        plan: billingPlanSchema,
        priceMinor: amountMinorSchema,
        currency: currencySchema,
        trialDayCount: v.optional(v.pipe(v.number(), v.integer(), v.minValue(0)), 0),
      }),
    ),
  ),
});

/** Returns the hosted checkout's validated settings, or null if `checkoutUrl` is not set. */
export function createBilling(settings) {
  if (!settings.checkoutUrl) return null;
  const { offersJson, ...billing } = v.parse(settingsSchema, settings);
  return { ...billing, offers: offersJson };
}
