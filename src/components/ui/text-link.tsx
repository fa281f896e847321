import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useCopyStore } from '@/stores/copy-store';
import { wayTo } from '@/utils/way-to';
import { linkKind } from '@domain/rules/link-kind';

const NEW_TAB = { target: '_blank', rel: 'noopener noreferrer' } as const;

type TextLinkProps = { href: string; children: ReactNode };

/** A link inside running text. One that Lintel does not open is left as its words. */
export function TextLink({ href, children }: TextLinkProps) {
  const kind = linkKind(href);
  const way = wayTo(
    href,
    useCopyStore((copy) => copy.studioId),
  );
  if (!kind) return children;
  return (
    <Link
      href={way.href}
      push={way.move === 'push'}
      replace={way.move === 'replace'}
      style={styles.link}
      {...(kind === 'web' && NEW_TAB)}
    >
      {children}
    </Link>
  );
}

const styles = StyleSheet.create({
  link: { color: COLORS.lavender, textDecorationLine: 'underline' },
});
