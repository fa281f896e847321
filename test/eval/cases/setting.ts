const phases = (percents: Record<string, number>) =>
  Object.entries(percents).map(([name, percent]) => ({ name, percent }));

const rows = (fields: string, ...values: unknown[][]) =>
  values.map((row) => Object.fromEntries(row.map((value, at) => [fields.split(' ')[at], value])));

/** A studio on a Tuesday, whose names look like dates, like verbs, and like each other. */
export const SETTING = {
  today: '2026-10-13',
  timeZone: 'Europe/Dublin',
  currency: 'EUR',
  studio: {
    members: rows(
      'name role',
      ['Freya Lund', 'owner'],
      ['Will Ashby', 'member'],
      ['Imani Cole', 'member'],
    ),
    leads: rows(
      'name source status created owner',
      ['Tanyard Cottage', 'Referral', 'new', '2026-10-12'],
      ['New Street Pharmacy', 'Website', 'new', '2026-10-06'],
      ['Crêperie Zoé', 'Instagram', 'contacted', '2026-10-01'],
      ['Mark Devlin', 'Trade fair', 'qualified', '2026-09-22'],
      ['Pier 4 Offices', 'Website', 'lost', '2026-09-03'],
      ['Gate Lodge', 'Referral', 'contacted', '2026-08-19', 'Will Ashby'],
    ),
    contacts: rows(
      'name email phone company',
      ['June Carver', 'june@carver.example', '01 555 0110'],
      ['Søren Weiß', 'soren@weiss.example', '01 555 0120', 'Nordlys Hotels'],
      ['Bill Moran', 'bill@moran.example'],
      ['Niamh O’Dea', 'niamh@odea.example', '01 555 0140'],
      ['Pat Keane', 'pat.k@mail.example'],
      ['Pat Rourke', 'pat.r@mail.example'],
    ),
    deals: rows(
      'title contact value stage',
      ['Carver orangery', 'June Carver', 36000, 'proposal'],
      ['Hotel spa', 'Søren Weiß', 91500, 'negotiation'],
      ['Moran attic', 'Bill Moran', 14250, 'proposal'],
      ['Glebe refit', 'Niamh O’Dea', 58000, 'won'],
    ),
    projects: rows(
      'name client status phases',
      [
        'Glebe House',
        'Niamh O’Dea',
        'active',
        phases({ Brief: 100, Planning: 80, Construction: 15 }),
      ],
      [
        'Nordlys Lobby',
        'Søren Weiß',
        'active',
        phases({ Sketch: 60, Detailing: 24, Construction: 0 }),
      ],
      ['Boat Club', 'Pat Keane', 'on_hold', phases({ Feasibility: 37 })],
    ),
    deadlines: rows(
      'title project dueAt done owner',
      ['Fire certificate', 'Glebe House', '2026-10-08'],
      ['Planning appeal', 'Glebe House', '2026-10-16'],
      ['Order tiles', 'Nordlys Lobby', '2026-10-14'],
      ['Client review', 'Nordlys Lobby', '2026-10-22'],
      ['Door schedule', 'Glebe House', '2026-11-18'],
      ['Measured survey', 'Boat Club', '2026-09-11', true],
      ['Renew insurance', null, '2026-10-30', false, 'Will Ashby'],
    ),
    invoices: rows(
      'project amount status issued dueAt',
      ['Glebe House', 8400, 'sent', '2026-09-01', '2026-10-01'],
      ['Nordlys Lobby', 5150, 'sent', '2026-10-05', '2026-11-04'],
      ['Boat Club', 2900, 'paid', '2026-08-03', '2026-09-02'],
      ['Nordlys Lobby', 1770, 'draft'],
    ),
  },
};
