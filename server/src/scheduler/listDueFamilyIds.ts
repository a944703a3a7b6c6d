import { getDayInZone, isTimeZone } from '@bank/domain/calendar/timeZone';
import { getAutoInterestMonth } from '@bank/domain/interest/backlog';
import { executeSql } from '../database/executeSql';
import type { ServerContext } from '../ServerContext';

// The random order keeps several processes from queueing for the same family's lock.
const DUE_FAMILIES_SQL = `
  with calendars as (
    select * from unnest($1::text[], $2::date[], $3::text[]) as calendar (time_zone, today, interest_month)
  )
  select id from (
    select families.id from schedules
    join families on families.id = schedules.family_id
    join calendars using (time_zone)
    where not schedules.deleted
      and next_payday <= (select max(today) from calendars) and next_payday <= today
    union
    select families.id from families
    join calendars using (time_zone)
    where auto_interest and coalesce(auto_interest_through, '') < interest_month
  ) as due
  order by random()`;

/** Lists the families with pocket money or automatic interest due, each by its own calendar. */
export async function listDueFamilyIds({ db, clock }: ServerContext): Promise<string[]> {
  // "Today" comes from the domain, because PostgreSQL has its own list of time zone names.
  const families = await db.selectFrom('families').select('timeZone').distinct().execute();
  const timeZones = families.map(({ timeZone }) => timeZone).filter(isTimeZone);
  const days = timeZones.map((timeZone) => getDayInZone(clock.now().getTime(), timeZone));
  const months = days.map(getAutoInterestMonth);

  const due = await executeSql<{ id: string }>(db, DUE_FAMILIES_SQL, [timeZones, days, months]);
  return due.map(({ id }) => id);
}
