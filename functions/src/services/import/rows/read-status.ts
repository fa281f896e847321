import { foldText } from '@domain/queries/search';
import type { DealStage, LeadStatus } from '@domain/schemas/crm';

const LOST = /\b(lost|verloren|perdid|perdu|pers[oa]\b|declined|cancel|abgelehnt)/;
const NOT_YET =
  /\b(not|no|non|pas|nicht|kein|never|to be|awaiting|waiting|pending|poten[tcz]\w+|prospective|possible|future)\b/;

/** "Not signed" and "potential client" name an outcome that has not come. */
const reached = (outcome: RegExp) => new RegExp(`^(?!.*${NOT_YET.source}).*${outcome.source}`, 's');

const WON = reached(/\b(won\b(?!['’])|gewonnen|ganad|gagne|vint[oa]\b|signed|accepted|beauftragt)/);

// The first that fits wins, so that "not contacted" is new and a won negotiation is won.
const LEAD_WORDS: [LeadStatus, RegExp][] = [
  ['lost', LOST],
  ['lost', /\b(un|dis|des|not |nicht |no |non )(qualifi|cualifi|califi)|junk/],
  ['new', /\b(un|not |nicht |no |non )(contact|kontakt|contatt)/],
  ['converted', WON],
  ['converted', reached(/\b([ck]onvert|^(existing |current |active )?(customer|cliente?|kunde)$)/)],
  ['qualified', /qualifi|cualifi|califi|open deal/],
  ['contacted', /contact|kontakt|contatt|connected|in progress|working/],
  ['new', /\b(new|open|neu|offen|nuev|abiert|nouve|ouvert|nuov|apert)/],
];

const DEAL_WORDS: [DealStage, RegExp][] = [
  ['lost', LOST],
  ['won', WON],
  ['negotiation', /nego[tcz]ia|verhandlung|trattativa|contra[ct]|vertrag/],
  ['proposal', /propos|propuesta|quot|angebot|devis|offer|oferta|preventivo/],
];

function firstThatFits<Value>(words: [Value, RegExp][], text: string) {
  const folded = foldText(text).replace(/closed_?/g, '');
  return words.find(([, pattern]) => pattern.test(folded))?.[0];
}

export const readLeadStatus = (text: string) => firstThatFits(LEAD_WORDS, text);
export const readDealStage = (text: string) => firstThatFits(DEAL_WORDS, text);
