/** The writes that notes and songs share. */
import { removeResource } from '../../data/changes';
import { useResourceMutation } from '../useResourceMutation';

export function useCreateContent<Body>(
  placeId: string,
  create: (options: {
    path: { place_id: string };
    body: Body;
  }) => Promise<{ data: unknown }>,
) {
  return useResourceMutation({
    request: (body: Body) => create({ path: { place_id: placeId }, body }),
    changes: [{ type: 'place', id: placeId }],
  });
}

export function useDeleteContent(
  placeId: string,
  request: (id: string) => Promise<{ data: unknown }>,
) {
  return useResourceMutation({
    request,
    changes: [{ type: 'place', id: placeId }],
    onSuccess: (_data, id) => removeResource(id),
  });
}
