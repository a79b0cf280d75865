import { Children, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { Renderer, useMarkdown, type MarkedStyles } from 'react-native-marked';
import { SPACING, TYPOGRAPHY, useStyles, type Colors } from '../../theme';

/** Loading an image or opening a link would send data to a host that the model chose. */
class TextOnlyRenderer extends Renderer {
  override link(children: string | ReactNode[], _href: string, styles?: TextStyle): ReactNode {
    return this.text(children, styles);
  }

  override image(): ReactNode {
    return null;
  }

  override linkImage(): ReactNode {
    return null;
  }
}

/** Renders the model's markdown without images or links. */
export function AnswerText({ markdown }: { markdown: string }): ReactNode {
  const [renderer] = useState(() => new TextOnlyRenderer());
  const blocks = useMarkdown(markdown, { renderer, styles: useStyles(createMarkdownStyles) });
  return <View style={styles.blocks}>{Children.toArray(blocks)}</View>;
}

function createMarkdownStyles(colors: Colors): MarkedStyles {
  const text = { ...TYPOGRAPHY.body, color: colors.text };
  const strong: TextStyle = { ...text, fontWeight: '700' };
  const heading = { ...strong, marginVertical: 0, paddingBottom: 0, borderBottomWidth: 0 };
  const code = { backgroundColor: colors.surfaceRaised };
  return {
    text,
    strong,
    em: text,
    li: text,
    strikethrough: text,
    link: { ...text, fontStyle: 'normal' },
    code,
    codeText: text,
    codespan: { ...text, ...code, fontStyle: 'normal', fontWeight: '400' },
    paragraph: { paddingVertical: 0 },
    blockquote: { borderLeftColor: colors.border, opacity: 1 },
    hr: { borderBottomColor: colors.border },
    table: { borderColor: colors.border },
    h1: heading,
    h2: heading,
    h3: heading,
    h4: heading,
    h5: heading,
    h6: heading,
  };
}

const styles = StyleSheet.create({ blocks: { gap: SPACING.sm } });
