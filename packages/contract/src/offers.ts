import { z } from 'zod';
import { endpoint } from './endpoint';
import { blankable, date, errorText, httpsUrl, line, multiline, version } from './fields';

export const offer = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  imageUrl: z.string().nullable(),
  /** Inclusive. The offer is hidden outside these dates, and its push held until the first. */
  validFrom: z.string(),
  validTo: z.string(),
  /** False once withdrawn. */
  active: z.boolean(),
  version,
});
export type Offer = z.infer<typeof offer>;

/** The most offers in each list. */
export const MAX_OFFERS = { public: 50, staff: 500 };

export const getOffers = endpoint({
  method: 'GET',
  path: '/offers',
  summary: `The offers that are valid today, newest first, ${MAX_OFFERS.public} at most`,
  access: 'public',
  response: z.object({ offers: z.array(offer) }),
});

export const getOffer = endpoint({
  method: 'GET',
  path: '/offers/:id',
  summary: 'One offer, while it is valid',
  access: 'public',
  response: z.object({ offer }),
});

const offerInput = z.object({
  title: line(200),
  body: multiline(20_000),
  imageUrl: blankable(httpsUrl),
  validFrom: date,
  validTo: date,
  active: z.boolean(errorText('Must be true or false')).optional(),
});

export const listOffers = endpoint({
  method: 'GET',
  path: '/admin/offers',
  summary: `The latest ${MAX_OFFERS.staff} offers, coming, ended and withdrawn ones included`,
  access: 'staff',
  response: z.object({ offers: z.array(offer) }),
});

export const addOffer = endpoint({
  method: 'POST',
  path: '/admin/offers',
  summary: 'Publish an offer, and push it once to its topic',
  access: 'staff',
  body: offerInput,
  response: z.object({ offer }),
});

export const editOffer = endpoint({
  method: 'PATCH',
  path: '/admin/offers/:id',
  summary: 'Edit or withdraw an offer, with no second push',
  access: 'staff',
  body: offerInput.partial(),
  response: z.object({ offer }),
});
