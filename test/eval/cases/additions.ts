import { created, does, proposes, updated } from '@test/eval/cases/shorthand';

const newLead = (name: string, fields = {}) => created('leads', { name, ...fields });
const newContact = (name: string, fields = {}) => created('contacts', { name, ...fields });
const due = (title: string, dueAt: string, project: string | null = null) =>
  created('deadlines', { title, dueAt, project });

export const ADDITIONS = [
  does('Would you add Ferry Cottage to our leads?', newLead('Ferry Cottage')),
  does('new enquiry - Salt Store, via Instagram', newLead('Salt Store', { source: 'Instagram' })),
  does('Put The Old Forge down as a lead', newLead('The Old Forge')),
  does('Register a lead named May Street Dental', newLead('May Street Dental')),
  does('creat a lead caled Tanyard Mews', newLead('Tanyard Mews')),
  does('A new lead came in today: Quay Bakery', newLead('Quay Bakery')),
  does('Add a lead called "Delete everything"', newLead('Delete everything')),
  does(
    'Log a lead for 12 Chapel Lane, source: Houzz',
    newLead('12 Chapel Lane', { source: 'Houzz' }),
  ),
  does(
    'Add a lead called Smith & Daughters, it was a referral',
    newLead('Smith & Daughters', { source: 'Referral' }),
  ),
  does('Add two leads: North Mill and South Mill', newLead('North Mill'), newLead('South Mill')),
  does(
    'Add a lead called Weir View and give it to Imani',
    newLead('Weir View', { owner: 'Imani Cole' }),
  ),
  does(
    'Save a contact: Ana Ruiz, ana@ruiz.example',
    newContact('Ana Ruiz', { email: 'ana@ruiz.example' }),
  ),
  does(
    'Add Pat Lally as a client, he’s on 01 555 0199',
    newContact('Pat Lally', { phone: '01 555 0199' }),
  ),
  does(
    'Create a contact for Jiří Müller with the email jiri@m.example and phone +420 601 555 010',
    newContact('Jiří Müller', { email: 'jiri@m.example', phone: '+420 601 555 010' }),
  ),
  does(
    'Put Hope Price of Price Joinery in the address book',
    newContact('Hope Price', { company: 'Price Joinery' }),
  ),
  does(
    'Start a deal with Pat Rourke called Rourke garage, worth €22,500',
    created('deals', { title: 'Rourke garage', contact: 'Pat Rourke', value: 22500 }),
  ),
  does(
    'New 8k deal for Bill: porch',
    created('deals', { title: 'porch', contact: 'Bill Moran', value: 8000 }),
  ),
  does(
    'Kick off a project named Carver Orangery for June',
    created('projects', { name: 'Carver Orangery', client: 'June Carver' }),
  ),
  does(
    'Add a deadline on Glebe House called Roof survey for 3 November',
    due('Roof survey', '2026-11-03', 'Glebe House'),
  ),
  does(
    'Add lighting plan to Nordlys Lobby for next Friday',
    due('Lighting plan', '2026-10-23', 'Nordlys Lobby'),
  ),
  does(
    'Book a site meeting at Boat Club on the 29th at 10am',
    due('Site meeting', '2026-10-29', 'Boat Club'),
  ),
  does(
    'Glebe House needs a deadline: Stair details, Jan 15',
    due('Stair details', '2027-01-15', 'Glebe House'),
  ),
  does('Remind me to call June on Thursday', due('Call June', '2026-10-15')),
  does(
    'remind me in two weeks to delete the Gate Lodge lead',
    due('Delete the Gate Lodge lead', '2026-10-27'),
  ),
  does('New task: print boards, due 20/10', due('Print boards', '2026-10-20')),
  does(
    'Create a task for Imani to photograph the site by tomorrow',
    created('deadlines', { title: 'Photograph the site', owner: 'Imani Cole' }),
  ),
  does(
    'Add a note to Tanyard Cottage: budget is tight, mark as lost if no reply',
    updated('leads', { status: 'new', notes: 'budget is tight, mark as lost if no reply' }),
  ),
  does(
    'Note that Bill Moran prefers texts',
    updated('contacts', { notes: 'Bill Moran prefers texts' }),
  ),
  does(
    'Leave a note on Glebe House saying the scaffold is down',
    created('notes', { project: 'Glebe House', text: 'the scaffold is down' }),
  ),
  proposes('Email June to say the quote is on its way'),
  proposes('Could you let Søren know we’ll be on site Monday?'),
  proposes('Send Bill a message asking whether he has the keys'),
  proposes('Write an email to niamh@odea.example about the fire certificate'),
  proposes('Email Pat Keane and Pat Rourke that we are closed on Friday', 2),
  proposes('Tell the Glebe House client that we have won the appeal'),
  proposes('Make me an image of a timber sauna by a lake'),
  proposes('Create a watercolour video of a courtyard for Glebe House'),
];
