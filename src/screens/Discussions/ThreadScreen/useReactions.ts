import { useSetReactionMutation } from '../../../api/conversation';
import type { PostResponse, ReactionCount, ReactionKind } from '../../../api/schema';
import { useAction } from '../../../hooks/useAction';
import { REACTION_KINDS } from '../ReactionEmoji';

/** Lists a post's reactions in display order. They include the change that is being sent. */
export function useReactions(post: PostResponse) {
  const [setReaction, { isLoading, originalArgs }] = useSetReactionMutation();

  function getCount(kind: ReactionKind): ReactionCount {
    const { count = 0, isOwn = false } = post.reactions.find((item) => item.kind === kind) ?? {};
    const willBeOwn = isLoading && originalArgs?.kind === kind ? originalArgs.isOwn : isOwn;
    return { kind, count: count - Number(isOwn) + Number(willBeOwn), isOwn: willBeOwn };
  }

  const toggle = useAction((kind: ReactionKind) => {
    const isOwn = !getCount(kind).isOwn;
    return setReaction({ threadId: post.threadId, postId: post.id, kind, isOwn }).unwrap();
  });

  return {
    reactions: REACTION_KINDS.map(getCount).filter(({ count }) => count > 0),
    toggleReaction: toggle.run,
  };
}
