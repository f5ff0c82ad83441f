import { z } from 'zod'

export const emailSchema = z
    .string()
    .trim()
    .max(254)
    .check(z.email({ pattern: z.regexes.unicodeEmail }))

export const newPasswordSchema = z.string().min(8)
