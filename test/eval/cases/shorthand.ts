type Say = string | string[];

const change = (op: string) => (collection: string, has: object) => ({ in: collection, op, has });
export const created = change('create');
export const updated = change('update');
export const deleted = change('delete');

export const answers = (say: Say, replyHas: string[], replyLacks: string[] = []) => ({
  say,
  replyHas,
  replyLacks,
});
export const does = (say: Say, ...changes: object[]) => ({ say, changes });
export const proposes = (say: Say, pending = 1) => ({ say, pending });
export const asMember = (one: object) => ({ ...one, as: 'member' });

export const lead = (name: string, status: string) => updated('leads', { name, status });
export const deal = (title: string, fields: object) => updated('deals', { title, ...fields });
export const deadline = (title: string, fields: object) =>
  updated('deadlines', { title, ...fields });
export const phase = (project: string, name: string, percent: number) =>
  updated('projects', { name: project, phases: [{ name, percent }] });
