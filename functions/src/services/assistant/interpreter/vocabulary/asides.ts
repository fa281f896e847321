// What may be said beside a request. These are no cues, so they stay free to be part of a name.

const listOf = (phrases: string) => phrases.split(/,\s+/);

const OCCASIONS = `rang, called, phoned, emailed, met, spoke, spoken, talked, chatted, visited,
  caught up, popped in, dropped by, came in, got in touch, off the phone, off a call,
  off the call, had a chat, had a call, had a meeting, had lunch, had coffee, out of the meeting,
  out of a meeting, back from, from site, on site, site visit, i forgot, we forgot, tidying,
  cleaning up, clearing out, catching up, on the train, driving, good meeting, great meeting,
  good call, great call, is fine, 's fine`;

/** The circumstances that explain each sort of change. */
export const GROUNDS = {
  progress: listOf(`${OCCASIONS}, signed, approved, accepted, agreed, confirmed, granted,
    said yes, green light, arrived, received, cleared, landed, won, paid, came through, came back,
    sent, posted, submitted, lodged, issued, delivered, uploaded, handed, went out, went in,
    finished, done, completed, progress, went well, going well, keen, interested, serious,
    promising, loved, love, loves, liked, a good fit, found us, referred, recommended, back on,
    missed, by mistake`),
  setback: listOf(`${OCCASIONS}, spam, junk, fake, bogus, a bot, a scam, duplicate, a dupe, twice,
    by mistake, by accident, in error, a test entry, a test lead, cancelled, canceled, called off,
    is off, scrapped, shelved, stalled, refused, dead, quiet, silent, cold, stale, obsolete,
    ghosted, said no, pulled, fell through, elsewhere, went with, gone with, cheaper, sold,
    too expensive, too pricey, too dear, too small, too far, too high, out of money, time waster,
    time wasters, waste of time, no budget, no money, no funding, no negotiation, no reply,
    no response, no answer, no longer, not need, not needed, dont need, not interested, not a fit,
    not a good fit, not win, not get, not relevant, not happening, not going ahead, not heard,
    never replied, nothing has happened, not afford, not a real, not real, folded, bankrupt,
    went bust, abandoned, withdrawn, withdrew, finished, wrapped up`),
  workload: listOf(`${OCCASIONS}, away, holiday, vacation, on leave, sick, unwell, travelling,
    busy, swamped, snowed under, overloaded, stretched, my plate, capacity, no time, more time,
    behind, late, delayed, slipped, held up, rescheduled, postponed, clash, clashes,
    double booked, closed, not ready, not be ready, not make, needs it, need it,
    ahead of schedule, bad weather, the weather, the dentist, the doctor, an appointment,
    a conference, a funeral, a wedding, too much on, a lot on, day off, out of office,
    out of the office, am off, is off, came up, asked for, his patch, her patch, knows, closer,
    nearby`),
  detail: listOf(`${OCCASIONS}, is wrong, was wrong, 's wrong, a typo, mistyped, misspelt,
    out of date, outdated, bounced, changed, moved, married, rebranded, revised, grew, grown,
    shrank, added, dropped, went up, went down, agreed, negotiated, discount, scope creep,
    a new email, a new number, a new address, by mistake`),
};

/** Verbs of a client's story that do not end in -ed. */
export const STORY_VERBS = listOf(`went, came, gone, sold, bought, chose, took, gave, found, left,
  ran, made, got, lost, won, paid, rang, met, put, cut, sent, said, told, said yes, said no, want,
  wants, need, needs, seem, seems, know, knows, live, lives, own, owns, prefer, prefers`);

/** Padding in "great, log it in the system", and the point of "the spa system is great". */
export const VERDICTS = listOf(`well, good, great, nice, lovely, brilliant, excellent, fantastic,
  perfect, cool, awesome, short, quick, some`);
export const PLACES = listOf('crm, system, database, books, records, list');
export const THINGS = listOf(
  'studio, practice, firm, app, assistant, question, news, favour, favor',
);

/** What is done to records, and not to the work that they stand for, as "finish" or "win" is. */
export const CLERICAL_VERBS = listOf(`add, create, log, mark, set, change, update, rename, move,
  push, shift, bump, postpone, reschedule, assign, reassign`);

export const APPOINTMENTS = listOf(`meeting, call, visit, review, presentation, walkthrough,
  workshop, lunch, handover, briefing, kickoff, kick off, catch up`);

/** What an enquiry can be for. */
export const WORKS = listOf(`extension, conversion, renovation, refurbishment, refurb, remodel,
  refit, fitout, fit, redesign, restoration, addition, build, interior, interiors, kitchen,
  bathroom, bedroom, loft, basement, garden, landscaping`);

/** With verbs and names, these say what is to be left alone. */
export const SPARING = listOf(`do, not, dont, no need, nothing, instead of, rather than, touch,
  else, other, others, rest, one, alone, anyone, anybody, anything, though`);

/** A remark of only these and `SMALL_TALK_JOINTS` is a courtesy. */
export const SMALL_TALK = listOf(`well, weekend, holiday, happy, glad, pleased, delighted,
  thrilled, chuffed, excited, relief, relieved, goodness, god, shame, pity, gutted, star, legend,
  lifesaver, appreciate, appreciated, grateful, drinks, champagne, celebrate, result, long, busy,
  took, rush, hurry, worries, pressure, apologies, delay, bother, quick, admin, again, lovely,
  nice, great, productive, hectic, good, sorry`);
export const SMALL_TALK_JOINTS = listOf(`you, your, me, it, that, what, no, all, very, much, hope,
  had, having, doing, thank, pop, day, week, morning, afternoon, evening, night, while, ages,
  late, job, task, bit, help, people, work, stuff, one, new, year, monday, friday, the weekend`);

/** A task, note or mail with one of these may be about whether to make the change beside it. */
export const WEIGHING =
  /^((re)?think|(re)?consider|deci[ds]|(double )?check|confirm|verif|discuss|ask|sleep on|mull|weigh|review|revisit|(make |un|not )?sure|approv|agree|permission|object|first|yet|undecided|tbc)/;

/** What a task beside a deletion or a loss may be for. Any other may be a second thought. */
export const ERRANDS =
  listOf(`call, ring, phone, email, chase, follow up, follow up with, get in touch,
  get in touch with, send, return, collect, invoice, thank`);
