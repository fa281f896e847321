import { formatDay } from '@domain/rules/dates';
import type { StudioContext } from '@server/services/studio/context';
import { todayOf } from '@server/services/studio/today';

export function archiveGuide({ studio, me, ports }: StudioContext) {
  return `${studio.name}
Exported from Lintel by ${me.name} on ${formatDay(todayOf({ studio, ports }))}.

json/      Every record, complete. Money is in minor units (pence, cents), time worked
           in minutes, and an instant in milliseconds since 1970.
csv/       The same records for a spreadsheet. Instants are in UTC. An amount with no
           currency sign is in minor units.
invoices/  Issued invoices and credit notes.
files/     Documents, photos, gallery assets, marketing files and attachments, in a
           folder for each record.

A field such as projectId holds the id of another record; people are in "members".
A long list goes on in files numbered from 2. An empty list has no file.

Other people's private conversations, notifications and lesson progress are left out,
as are the actions that ${me.name} had no part in.
`;
}
