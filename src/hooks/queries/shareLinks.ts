import {
  acceptShareLink,
  createShareLink,
  getLinkPreview,
  listShareLinks,
  revokeShareLink,
  type LinkTarget,
  type ShareLinkSummary,
} from '../../api/generated';
import { useAccount } from '../../auth/useSession';
import { definePagedQuery, defineQuery } from '../../data/resources';
import { usePagedResource, useResource } from '../useResource';
import { useResourceMutation } from '../useResourceMutation';

const getToken = (link: ShareLinkSummary) => link.token;

export function useOwnLinks() {
  return usePagedResource(
    definePagedQuery({
      type: 'share_links',
      name: 'summaries',
      // A target's title and availability change without an event for the link.
      refresh: 'poll',
      request: (cursor, signal) =>
        listShareLinks({ query: { cursor }, signal }),
    }),
    getToken,
  );
}

/** The server returns the existing link, so the request is safe to repeat. */
export function useOwnProfileLink() {
  const body: LinkTarget = { targetType: 'user', targetId: useAccount().id };
  return useResource(
    defineQuery({
      type: 'share_links',
      name: 'profile',
      refresh: 'event',
      isStored: true,
      request: signal => createShareLink({ body, signal }),
    }),
  );
}

export function useLinkPreview(token: string) {
  return useResource(
    defineQuery({
      type: 'share_links',
      name: 'preview',
      parameters: token,
      refresh: 'poll',
      // An outdated `isAccepted` would skip the confirmation.
      gcTimeMs: 0,
      request: signal => getLinkPreview({ path: { token }, signal }),
    }),
  );
}

export function useCreateLink<Variables extends LinkTarget>(
  onCreated: (link: ShareLinkSummary, variables: Variables) => void,
) {
  return useResourceMutation({
    request: ({ targetType, targetId }: Variables) =>
      createShareLink({ body: { targetType, targetId } }),
    changes: [{ type: 'share_links' }],
    onSuccess: onCreated,
  });
}

export function useAcceptLink(token: string, target: LinkTarget) {
  const { targetType: type, targetId: id } = target;
  return useResourceMutation({
    request: () => acceptShareLink({ path: { token } }),
    changes: [
      { type: 'share_links' },
      { type: 'chat' },
      type === 'user' ? { type: 'follows' } : { type, id },
    ],
    handledErrors: ['not_found'],
  });
}

export function useRevokeLink() {
  return useResourceMutation({
    request: (token: string) => revokeShareLink({ path: { token } }),
    changes: [{ type: 'share_links' }],
    // It was already revoked.
    handledErrors: ['not_found'],
  });
}
