import { type ExternalPathString, Link } from 'expo-router';

import { type Tone, useAccent } from '@/lib/theme';

import { Text } from './Text';

/** A web address, without the punctuation of the sentence around it. */
const WEB_ADDRESS = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)\]'’”»])/i;

const isAddress = (part: string): part is ExternalPathString => WEB_ADDRESS.test(part);

/** What an admin wrote, in which a web address opens. */
export function LinkedText({ text, tone }: { text: string; tone?: Tone }) {
  const { accentText } = useAccent();
  const style = { color: accentText, textDecorationLine: 'underline' } as const;
  return (
    <Text selectable tone={tone}>
      {text.split(WEB_ADDRESS).map((part, index) =>
        isAddress(part) ? (
          <Link key={index} href={part} target="_blank" rel="noopener noreferrer" style={style}>
            {part}
          </Link>
        ) : (
          part
        ),
      )}
    </Text>
  );
}
