import type { Course } from '@domain/schemas/academy';

export const FEES_COURSE: Course = {
  id: 'fees',
  title: 'Fees and stages',
  summary: 'Price a job from its hours, bill it as you go and see an overrun while it is small.',
  lessons: [
    {
      id: 'fees-rate',
      title: 'Know what an hour costs',
      text: `A fee is only good or bad next to what the work costs you. Start with one number: the cost of an hour that a client pays for.

## Work it out once a year

1. **Add up a year's costs:** salaries with their taxes, a fair salary for the owners, rent, insurance and software. For a studio of four, say 280,000.
2. **Count the hours worked.** Four people, 44 weeks and 40 hours make 7,040.
3. **Keep only the billable share.** Bids, admin and learning take the rest. At 65%, that leaves 4,576 hours.
4. **Divide.** 280,000 ÷ 4,576 is about **61 an hour**, just to break even.
5. **Add profit.** To keep 20% of each fee, divide by 0.8, which gives about **76 an hour**.

Adding 20% to 61 gives only 73, and a margin of under 17%. Divide, don't add.

## The number that moves it most

If the billable share slips from 65% to 55%, breaking even takes 72 an hour and nearly all the profit is gone. You can only know your share if everyone logs their time in **My hours**, the unbillable part too.

**Try it now:** do the five steps with last year's accounts.`,
    },
    {
      id: 'fees-stages',
      title: 'Split the fee into stages',
      text: `## Price it twice

**From the top:** 12% of a 400,000 build is 48,000.

**From the bottom:** list the drawings, meetings and site visits, and give each its hours. 630 hours at 76 is 47,880.

When the two agree, quote with confidence. When the hours come to much more, cut the scope or raise the fee before you sign. Charge by the hour for whatever you cannot yet describe, such as a feasibility study.

## Give each stage its share

A customary American split of that 48,000:

- Schematic Design, 15%: 7,200
- Design Development, 20%: 9,600
- Construction Documents, 40%: 19,200
- Procurement, 5%: 2,400
- Construction, 20%: 9,600

Germany's HOAI gives shares for nine phases. The RIBA Plan of Work names eight stages and leaves the shares to you. Lintel has a template for each, and you can edit every share.

Let the shares follow your effort. Many projects stop after the concept or the permit, and an early stage that was sold cheaply is then never made good.

## Give each stage an end

Write down what the client receives, how many rounds of changes are included, and that the next stage starts after their written approval.`,
    },
    {
      id: 'fees-billing',
      title: 'Bill what you have earned',
      text: `If you bill only when a stage ends, you are lending the client your salaries until then. Agree in the contract that you bill monthly for the part that is done.

## One sum

**Fee × the stage's share × the part done − already billed**

With a fee of 48,000, a stage of 15% that is 60% done has earned 4,320. If you have billed 2,000 of it, this month's invoice is **2,320**, before tax.

Judge "done" by what is delivered, not by time spent. Six finished drawings out of ten is 60%, even if they used all the hours.

## A monthly routine

1. Whoever runs a project updates its phases in **Projects**.
2. An owner opens the project's fee, where Lintel shows what each phase has earned and billed, and drafts an invoice for the difference.
3. Check the draft, then issue it. An issued invoice is frozen, and is corrected with a credit note.
4. Record payments as they arrive, part payments too.
5. Send a reminder on the first day that an invoice is late, and phone a week later.

Ask at the start who approves invoices and which reference they need. Many late invoices are just lying in the wrong inbox.`,
    },
    {
      id: 'fees-overrun',
      title: 'Catch an overrun early',
      text: `Once a week, compare two figures for the stage that you are in: what it has **earned**, and the **value of the hours** spent on it.

## An example

A stage of 9,600 is 40% done, so it has earned 3,840. The team has logged 70 hours at 76, worth 5,320.

Nothing looks wrong yet, since 4,280 of the fee is unspent. But at this pace the whole stage takes 5,320 ÷ 0.4 = **13,300**, which is 3,700 too much.

## Find out which kind it is

- **The client changed the brief.** That is extra work. Price it and get a written yes before you draw.
- **You are doing more than you sold.** Go back to the list of deliverables, and stop at it.
- **The estimate was wrong.** Finish well, note the real hours, and use them in the next quote.

## Words for the awkward email

"We would be glad to look at moving the stair. As you approved the layout on 3 May, this is additional work: about 12 hours, or 912 plus tax, and one more week. Shall we go ahead?"

Sent on the day of the request, this is routine. Sent with the final invoice, it is a dispute.`,
    },
  ],
};
