import { escapeUTF8 } from 'entities';

/** What a link shows in a chat app, before any script runs. */
export interface Preview {
  title: string;
  description: string;
  imageUrl?: string | null;
}

/** By the first segment of a page's address; each is given the second. Nothing means that the page has no preview. */
export type Previews = Map<string, (id: string) => Promise<Preview | null | undefined>>;

export function withPreview(html: string, { title, description, imageUrl }: Preview, url: string): string {
  const tags = {
    title,
    description,
    url,
    image: imageUrl && new URL(imageUrl, url).href,
    type: 'website',
    locale: 'pt_BR',
    site_name: 'Guilda Anime',
  };
  const head = [
    `<title>${escapeUTF8(title)} · Guilda Anime</title>`,
    `<meta name="description" content="${escapeUTF8(description)}" />`,
    ...Object.entries(tags).flatMap(([name, value]) =>
      value ? `<meta property="og:${name}" content="${escapeUTF8(value)}" />` : [],
    ),
  ];
  // A function, so that a "$" in somebody's title stays a "$".
  return html.replace(/<title>.*<\/title>/, () => head.join('\n'));
}
