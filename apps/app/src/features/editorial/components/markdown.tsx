import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Renderer, useMarkdown } from 'react-native-marked';
import { Column, FONT_FAMILY, Heading, openLink, Text, useColors, useIsDark } from '../../../ui';

/** Links open only http(s), and images show as their description, so that an article can make a reader fetch nothing. */
class SafeRenderer extends Renderer {
  override heading(children: ReactNode): ReactNode {
    return (
      <Heading key={this.getKey()} style={{ marginTop: 12 }}>
        {children}
      </Heading>
    );
  }

  override link(children: ReactNode, href: string): ReactNode {
    return (
      <Text
        key={this.getKey()}
        role="link"
        tone="accent"
        onPress={() => openLink(href)}
        style={{ textDecorationLine: 'underline' }}
      >
        {children}
      </Text>
    );
  }

  override image(_uri: string, description?: string): ReactNode {
    return (
      <Text key={this.getKey()} tone="muted">
        {description}
      </Text>
    );
  }

  override linkImage(href: string, _uri: string, description?: string): ReactNode {
    return this.link(description, href);
  }
}

const renderer = new SafeRenderer();
const type = { fontFamily: FONT_FAMILY };
const styles = { text: type, strong: type, em: type, li: type };

export function Markdown({ text }: { text: string }): ReactElement {
  const { text: color, accent, raised, border } = useColors();
  const blocks = useMarkdown(text, {
    renderer,
    styles,
    colorScheme: useIsDark() ? 'dark' : 'light',
    theme: { colors: { text: color, link: accent, code: raised, border } },
  });
  return (
    <Column>
      {blocks.map((block, n) => (
        <Fragment key={n}>{block}</Fragment>
      ))}
    </Column>
  );
}
