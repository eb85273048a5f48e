import { z } from 'zod';

import { POSITIONS, SESSION_KINDS, type SessionTemplate } from '../src';

const phaseFields = {
  seconds: z.union([z.int().min(1).max(60), z.literal('holdTarget')]),
  // Two lines in the player on the narrowest supported phone.
  instruction: z.string().min(1).max(50),
};

const phaseSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.enum(['squeeze', 'release', 'rest']), ...phaseFields }),
  z.strictObject({ type: z.literal('breathe'), direction: z.enum(['in', 'out']), ...phaseFields }),
]);

export const templateSchema: z.ZodType<SessionTemplate> = z.strictObject({
  id: z.string().regex(/^[a-z]+(-[a-z]+)*$/),
  name: z.string().min(1).max(24),
  kind: z.enum(SESSION_KINDS),
  position: z.enum(POSITIONS),
  positionInstruction: z.string().min(1).max(100),
  sets: z
    .array(z.strictObject({ reps: z.int().min(1), phases: z.array(phaseSchema).min(1) }))
    .min(1),
});
