import { readdirSync } from 'node:fs';

import { COLLECTION_NAMES, specOf } from '@domain/collections';

/** The live records of one collection among `{path: data}`. */
export function recordsIn(documents, name) {
  return Object.entries(documents)
    .filter(([path, data]) => path.split('/').at(-2) === name && !data.deleted)
    .map(([path, data]) => ({ ...data, id: path.split('/').at(-1) }));
}

/** An address for every screen inside a studio, found from the route files and filled in from its documents. */
export function screenRoutes(documents) {
  /** One id for each way that a record's screen can look. */
  const idsOf = (name, field = '') => [
    ...new Map(recordsIn(documents, name).map((record) => [record[field], record.id])).values(),
  ];
  const invoiceId = (status) =>
    recordsIn(documents, 'invoices').find((invoice) => invoice.status === status).id;

  const fillings = {
    'academy/[id]': ['photos'],
    'academy/[id]/[lessonId]': ['photos/photos-camera'],
    'management/invoices/[id]': idsOf('invoices', 'status'),
    'management/invoices/[id]/[page]': [
      `${invoiceId('draft')}/edit`,
      ...['payment', 'credit', 'remind'].map((page) => `${invoiceId('overdue')}/${page}`),
    ],
    'management/kpis/[id]': ['revenue', 'hours'],
    'management/mails/[id]': idsOf('actions'),
    'management/pipeline/[id]': ['proposal'],
    'management/unpaid/[id]': ['current'],
    'marketing/[id]': idsOf('marketingPieces', 'format'),
    'notifications/[collection]/[id]': idsOf('actions').map((id) => `actions/${id}`),
    'settings/members/[id]': idsOf('members', 'role'),
    'studio/[id]': idsOf('assets', 'kind'),
  };

  return readdirSync('src/app/s/[studioId]', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace(/\/?(index)?\.tsx$/, ''))
    .sort()
    .flatMap((route) => {
      if (!route.includes('[')) return [route];
      const collection = COLLECTION_NAMES.find((name) =>
        route.startsWith(`${specOf(name).route}/[`),
      );
      const ids = fillings[route] ?? idsOf(collection);
      if (ids.length === 0) throw new Error(`There is no record to open ${route} with`);
      return ids.map((id) => route.replace(/\[.*\]/, id));
    });
}
