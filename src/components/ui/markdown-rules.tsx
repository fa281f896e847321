import { Fragment } from 'react';
import { Platform, type Role, Text as InheritingText, View } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';

import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';

const MONOSPACE = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

// The library's own keys are new at every parse, which would rebuild a streaming reply each frame.
function block(className: string, role?: Role): RenderFunction {
  return function renderBlock(node, children) {
    return (
      <View key={node.index} role={role} className={className}>
        {children}
      </View>
    );
  };
}

function span(className: string): RenderFunction {
  return function renderSpan(node, children) {
    return (
      <InheritingText key={node.index} className={className}>
        {children}
      </InheritingText>
    );
  };
}

function codeBlock(node: ASTNode) {
  return (
    <View key={node.index} className="rounded-xl bg-well p-3">
      <Text selectable variant="caption" tone="ink" style={MONOSPACE}>
        {node.content.trimEnd()}
      </Text>
    </View>
  );
}

function variantUnder(blockType: string) {
  if (/^heading[12]/.test(blockType)) return 'headline';
  if (blockType.startsWith('heading')) return 'title';
  return blockType === 'th' ? 'label' : 'body';
}

export const MARKDOWN_RULES: RenderRules = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, block('pt-1')])),
  body: block('gap-3'),
  paragraph: (node, children) =>
    children.length === 1 ? (
      <Fragment key={node.index}>{children}</Fragment>
    ) : (
      <View key={node.index}>{children}</View>
    ),
  blockquote: block('gap-2 border-l-2 border-lavender/35 pl-3'),
  hr: block('h-px bg-hairline'),
  bullet_list: block('gap-1.5', 'list'),
  ordered_list: block('gap-1.5', 'list'),
  table: block('overflow-hidden rounded-xl border border-hairline'),
  thead: block('bg-well'),
  tbody: block(''),
  tr: block('-mt-px flex-row border-t border-hairline'),
  th: block('flex-1 p-2'),
  td: block('flex-1 p-2'),
  blocklink: (node, children) => <View key={node.index}>{children}</View>,
  strong: span('font-bold'),
  em: span('italic'),
  s: span('line-through'),
  code_block: codeBlock,
  fence: codeBlock,
  text: (node) => node.content,
  softbreak: () => '\n',
  // The parser has already put what follows in a block of its own.
  hardbreak: () => null,
  unknown: () => null,

  textgroup(node, children, [parent]) {
    const blockType = parent?.type ?? '';
    const heading = blockType.startsWith('heading') && {
      role: 'heading' as const,
      'aria-level': 2,
    };
    return (
      <Text key={node.index} selectable variant={variantUnder(blockType)} {...heading}>
        {children}
      </Text>
    );
  },
  list_item: (node, children, [list]) => (
    <View key={node.index} role="listitem" className="flex-row gap-2">
      <Text aria-hidden tone="faint" className="min-w-3">
        {list?.type === 'ordered_list'
          ? `${Number(list.attributes.start ?? 1) + node.index}.`
          : '•'}
      </Text>
      <View className="flex-1 gap-1.5">{children}</View>
    </View>
  ),
  code_inline: (node) => (
    <InheritingText key={node.index} className="bg-well" style={MONOSPACE}>
      {node.content}
    </InheritingText>
  ),
  link: (node, children) => (
    <TextLink key={node.index} href={String(node.attributes.href)}>
      {children}
    </TextLink>
  ),
  // Loading an image would tell its host that the text was read, and could carry data out.
  image: (node) => (
    <Text key={node.index} tone="soft">
      {node.attributes.alt ? `Image not shown: ${node.attributes.alt}` : 'Image not shown'}
    </Text>
  ),
};
