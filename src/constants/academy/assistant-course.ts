import type { Course } from '@domain/schemas/academy';

export const ASSISTANT_COURSE: Course = {
  id: 'assistant',
  title: 'Working with the assistant',
  summary: 'Get answers, hand over chores and stay in charge of what is done in your name.',
  lessons: [
    {
      id: 'assistant-questions',
      title: 'Ask instead of searching',
      text: `The assistant reads the same records as the screens, with your rights. Its figures are counted, never guessed, and every record that it names is a link.

## Start the day with one question

> Brief me

You get what is overdue, what is due soon and what waits for your approval.

## Name the thing, then narrow it

A good question has a kind of record and, if you like, a status, a person or a period.

> How many leads came in this month?

> What is due next week?

> Which deals are in negotiation?

You need not start again to change one part. After the first question, "and last month?" is enough.

## Pin the exact record

Part of a name will do. If it fits several records, the assistant asks which you mean. To skip that question, type **@** and pick the client or project, or tap **Ask about this** on its screen.

**Try it now:** ask what is overdue, and open one of the answers from its link.`,
    },
    {
      id: 'assistant-chores',
      title: 'Hand over the small jobs',
      text: `Records go stale because updating them takes six taps on a wet building site. One sentence is quicker. Start with a verb, name the record and give the date.

> Add a lead called Canal Loft

> Add a deadline "Tender return" to Mill Lane for next Friday

> Set Design Development on Mill Lane to 60%

> Log 90 minutes on Mill Lane

Use your own project in place of Mill Lane. Dates are read in the studio's time zone.

## Three habits that help

1. **Put titles in quotation marks**, above all when they hold a date or a name.
2. **Ask for one thing at a time.** Each change gets its own card, which you can check at a glance.
3. **Give an order when you want a change.** A question, an "if" or a "don't" changes nothing, so it is safe to think aloud.

## File things as they arrive

Attach a drawing or a photo to your message and say which project it belongs to. A message takes five files of up to 25 MB each.

**Try it now:** add the next real deadline of the project that you are working on.`,
    },
    {
      id: 'assistant-approvals',
      title: 'Approve, reject and undo',
      text: `Every change gets a card. It shows each field before and after or, for an email, the recipient and the whole text. What the card shows is exactly what happens.

## What always waits for approval

- Anything that **leaves the studio**, such as an email to a client.
- Anything that **cannot be reversed**, such as spending credits or issuing an invoice.
- A change to **a colleague's record**. It goes to that colleague, unless they have chosen to always accept edits.

For the rest, a studio owner decides in **Settings › Autonomy**. At first, a change to one of your own records runs straight away, while a delete or a change to several records asks.

## Before you approve an email

Read the address first, then the figures and dates, then the tone. You can edit the text on its card. A sent email cannot be called back.

## Undo

For 24 hours, a change that can be reversed keeps an **Undo** button. You can also say:

> Undo that

Only the fields that the assistant changed go back. If somebody has edited one since, Lintel tells you before it overwrites their work.`,
    },
    {
      id: 'assistant-voice',
      title: 'Speak, and bring in colleagues',
      text: `## Speak when your hands are full

Hold the microphone button, speak, and let go. Slide your finger away to cancel. A recording can last two minutes.

- Step away from the saw, and hold the phone about a hand's width from your mouth.
- Say one request for each recording.
- Read the transcript before you send it. Names and numbers are misheard most, and you can correct them.

Voice costs one credit for each started minute, with the spoken reply included. Typing is free.

## Bring in a colleague

A conversation is private until you mention a member with **@**. They are notified and can then read all of it, from the first message. Start a new conversation if the earlier part is not for them.

The assistant stays quiet while you are talking to each other.

## Money stays with owners

Questions about fees, invoices and revenue are answered only where everyone in the conversation is a studio owner.

**Try it now:** hold the microphone and ask how many leads you have.`,
    },
  ],
};
