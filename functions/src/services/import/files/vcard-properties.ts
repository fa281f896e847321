import iconv from 'iconv-lite';
import libqp from 'libqp';
import VCard from 'vcf';

type Property = VCard.Property & { encoding?: string; charset?: string; pref?: string };

const QUOTED_PRINTABLE_LINE = /^[^:]*QUOTED-PRINTABLE/i;
const TRAILING_SOFT_BREAK = /= ?$/;
const QUOTED_PARAMETER = /;(LABEL|GEO|TZ)="[^"]{0,1000}"/gi;
const QUOTED_TYPES = /;TYPE="([\w,-]+)"/gi;

/** One property a line. The parser knows neither quoted-printable's breaks nor quoted parameters. */
function unfold(card: string) {
  const pieces: string[] = [];
  let isBroken = false;
  for (const line of card.split('\n')) {
    const continues: boolean = isBroken && !/^END:VCARD/i.test(line);
    isBroken = (continues || QUOTED_PRINTABLE_LINE.test(line)) && TRAILING_SOFT_BREAK.test(line);
    const piece = isBroken ? line.replace(TRAILING_SOFT_BREAK, '') : line;

    if (continues) pieces.push(piece);
    else if (/^[ \t]/.test(piece)) pieces.push(piece.slice(1));
    else if (piece) pieces.push(VCard.EOL, piece);
  }
  return pieces.join('').replace(QUOTED_PARAMETER, '').replace(QUOTED_TYPES, ';TYPE=$1');
}

function decode(property: Property) {
  const { encoding = '', charset = 'utf8' } = property;
  const value = property.valueOf() ?? '';
  const isEncoded = /quoted-printable/i.test(encoding) || property.is('quoted-printable');
  return isEncoded ? iconv.decode(libqp.decode(value), charset) : value;
}

function unescape(part: string) {
  return part.replace(/\\([nN,;:\\])/g, (_all, mark: string) => (/n/i.test(mark) ? '\n' : mark));
}

function rank(property: Property) {
  return property.is('pref') ? 1 : Number(property.pref ?? 100);
}

/**
 * Gives a card's properties by name, preferred first, each as the parts between its semicolons.
 * Throws for a card that is damaged.
 */
export function readProperties(card: string) {
  const { data } = new VCard().parse(unfold(card));
  return (name: string) =>
    [data[name] ?? []]
      .flat()
      .filter((property) => !property.is('fax') && !property.is('pager'))
      .sort((a, b) => rank(a) - rank(b))
      .map((property) =>
        decode(property)
          .split(/(?<!\\);/)
          .map(unescape),
      );
}

export type Properties = ReturnType<typeof readProperties>;
