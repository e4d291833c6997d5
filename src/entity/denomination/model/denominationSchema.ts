import { z } from 'zod';

import { MAX_DENOMINATION_NAME_LENGTH, MAX_FACE_VALUE } from '~/shared/consts';
import { createOptionalTextSchema, formatRupees } from '~/shared/lib';

const VALUE_MESSAGE = `Enter a value from ₹1 to ${formatRupees(MAX_FACE_VALUE)}`;

export const namedFaceSchema = z.object({
  value: z.int(VALUE_MESSAGE).min(1, VALUE_MESSAGE).max(MAX_FACE_VALUE, VALUE_MESSAGE),
  kind: z.enum(['note', 'coin']),
  name: createOptionalTextSchema(MAX_DENOMINATION_NAME_LENGTH),
});
