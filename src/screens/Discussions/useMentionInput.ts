import { useState } from 'react';
import { LIMITS } from '../../api/limits';
import type { MentionedMember } from '../../api/schema';
import { findEditEnd, findMentionQuery } from '../../utils/mentions';

type MentionText = { body: string; mentions: MentionedMember[] };

/** Keeps a text's mentions in step with the names in it, and detects a name that is being typed. */
export function useMentionInput(
  { body, mentions }: MentionText,
  onChange: (values: MentionText) => void,
) {
  const [cursorIndex, setCursorIndex] = useState(0);
  const canAddMention = mentions.length < LIMITS.PostCreate.mentions.maxItems;
  const query = canAddMention ? findMentionQuery(body, cursorIndex) : undefined;

  function changeText(text: string) {
    setCursorIndex(findEditEnd(body, text));
    onChange({ body: text, mentions: mentions.filter(({ name }) => text.includes(`@${name}`)) });
  }

  function insertMention(mention: MentionedMember) {
    const textBefore = body.slice(0, body.lastIndexOf('@', cursorIndex - 1));
    const textAfter = body.slice(cursorIndex).replace(/^ /, '');
    setCursorIndex(0);
    onChange({
      body: `${textBefore}@${mention.name} ${textAfter}`,
      mentions: [...mentions, mention],
    });
  }

  return { query, changeText, insertMention };
}
