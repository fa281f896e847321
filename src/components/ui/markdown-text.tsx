import Markdown, { AstRenderer, MarkdownIt } from 'react-native-markdown-display';

import { MARKDOWN_RULES } from '@/components/ui/markdown-rules';

const PARSER = new MarkdownIt();
const RENDERER = new AstRenderer(MARKDOWN_RULES, {});

type MarkdownTextProps = { children: string };

/** Markdown in the app's type. It loads no image, and opens only Lintel, web, mail and phone links. */
export function MarkdownText({ children }: MarkdownTextProps) {
  return (
    <Markdown markdownit={PARSER} renderer={RENDERER}>
      {children}
    </Markdown>
  );
}
