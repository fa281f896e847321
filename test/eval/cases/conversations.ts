import {
  answers,
  created,
  deadline,
  deleted,
  does,
  lead,
  phase,
  proposes,
} from '@test/eval/cases/shorthand';

export const CONVERSATIONS = [
  answers(['How many leads came in this month?', 'and last month?'], ['2'], ['Tanyard']),
  answers(['What’s due this week?', 'What about next week?'], ['Client review'], ['Order tiles']),
  answers(['Revenue this month?', 'And last month?'], ['8,400']),
  answers(['How many leads do we have?', 'List them'], ['Gate Lodge', 'Mark Devlin']),
  answers(
    ['List the leads', 'Which of those are from the website?'],
    ['Pier 4 Offices'],
    ['Gate Lodge'],
  ),
  answers(['What’s June’s email?', 'and her number?'], ['01 555 0110']),
  answers(['What’s June’s number?', 'And Niamh’s?'], ['01 555 0140']),
  answers(['What’s Pat’s email?', 'the second one'], ['mail.example'], ['Which']),
  does(['What’s overdue?', 'mark it done'], deadline('Fire certificate', { done: true })),
  does(
    ['Show the new leads', 'Mark them as contacted'],
    lead('Tanyard Cottage', 'contacted'),
    lead('New Street Pharmacy', 'contacted'),
  ),
  does(['Delete Pat', 'Rourke'], deleted('contacts', { name: 'Pat Rourke' })),
  does(
    ['Set construction to 40%', 'Construction (Nordlys Lobby)'],
    phase('Nordlys Lobby', 'Construction', 40),
  ),
  does(
    ['Remind me to print the boards on Thursday', 'sorry, Friday'],
    created('deadlines', { title: 'Print the boards', dueAt: '2026-10-16' }),
  ),
  does(['Add a lead', 'Lime Kiln'], created('leads', { name: 'Lime Kiln' })),
  does(
    ['Add a task to book the surveyor', 'Friday'],
    created('deadlines', { title: 'Book the surveyor', dueAt: '2026-10-16' }),
  ),
  does(
    ['How is Boat Club going?', 'Add a deadline to it called Restart call for 2 November'],
    created('deadlines', { title: 'Restart call', project: 'Boat Club' }),
  ),
  does(['Can we mark Tanyard Cottage as lost?', 'Yes'], lead('Tanyard Cottage', 'lost')),
  does(['Can we mark Tanyard Cottage as lost?', 'No', 'Yes']),
  does(['Mark Tanyard Cottage as lost', 'oops, undo that']),
  does(['Delete all the new leads', 'What’s overdue?', 'Undo the last change']),
  does(['Email June that we are ready', 'cancel that']),
  does(['What’s due this week?', 'mark it done']),
  does(['Tell me about Tanyard Cottage', 'Find Windy Gap', 'Delete it']),
  proposes(['Email June', 'The samples have arrived']),
];
