import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { createTextSchema, emailSchema, idSchema, reasonSchema } from '../../http/schemas.ts';

const staffRoleSchema = z.enum(['coach', 'admin']).meta({ id: 'StaffRole' });

export const staffMemberSchema = z
  .object({
    id: idSchema,
    role: staffRoleSchema,
    status: z.enum(['active', 'invited', 'deactivated']).meta({ id: 'StaffStatus' }),
    fullName: z.string(),
    email: z.string(),
    mobile: z.string(),
  })
  .meta({ id: 'StaffMember' });

export const staffListQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(100, 0).default(''),
});

export const staffListSchema = createPageSchema(staffMemberSchema).extend({
  counts: z
    .object({ coaches: z.int(), administrators: z.int(), invited: z.int() })
    .meta({ id: 'StaffCounts', description: 'Of all staff, whatever the search' }),
});

const staffAssignmentSchema = z
  .object({
    type: z.enum(['class', 'camp', 'team', 'substitution']),
    id: idSchema.meta({ description: 'For a substitution, the ID of the class' }),
    name: z.string(),
    periodName: z.string().meta({ description: 'The term, competition or dates' }),
  })
  .meta({ id: 'StaffAssignment' });

export const staffDetailSchema = staffMemberSchema
  .extend({ assignments: z.array(staffAssignmentSchema) })
  .meta({ id: 'StaffDetail' });

export const invitationSchema = z.object({
  email: emailSchema,
  fullName: createTextSchema(100),
  role: staffRoleSchema,
});

export const roleChangeSchema = z.object({
  role: z.enum(['parent', 'coach', 'admin']),
  reason: reasonSchema,
});

export const statusChangeSchema = z.object({ reason: reasonSchema });

export type StaffListQuery = z.infer<typeof staffListQuerySchema>;
export type StaffMember = z.infer<typeof staffMemberSchema>;
export type StaffAssignment = z.infer<typeof staffAssignmentSchema>;
export type Invitation = z.infer<typeof invitationSchema>;
export type RoleChange = z.infer<typeof roleChangeSchema>;
