import {
  addPlanStops,
  createListPlan,
  deletePlan,
  getPlan,
  listPlans,
  listStopAlternatives,
  removePlanStop,
  renamePlan,
  reorderPlanStops,
  replacePlanStop,
  setPlanDayStart,
  updatePlanStop,
  type PlaceSummary,
  type PlanDetail,
  type PlanStopDetail,
  type StopAddition,
} from '../../api/generated';
import { writeQuery } from '../../data/cache';
import { invalidateResource, removeResource } from '../../data/changes';
import { createPatch, createRecordGuard } from '../../data/records';
import { definePagedQuery, defineQuery, DETAIL } from '../../data/resources';
import { getId, usePagedResource, useResource } from '../useResource';
import {
  useOptimisticMutation,
  useResourceMutation,
} from '../useResourceMutation';

export type PlanEdit =
  | { type: 'start'; dayIndex: number; startMin: number | null }
  | { type: 'move'; stopId: string; dayIndex: number }
  | { type: 'stay'; stopId: string; stayMin: number }
  | { type: 'remove'; stopId: string }
  | { type: 'replace'; stopId: string; place: PlaceSummary }
  | { type: 'reorder'; stopIds: string[] };

export const plansQuery = () =>
  definePagedQuery({
    type: 'plan',
    name: 'summaries',
    refresh: 'event',
    isStored: true,
    request: (cursor, signal) => listPlans({ query: { cursor }, signal }),
  });

export const planQuery = (planId: string) =>
  defineQuery({
    type: 'plan',
    id: planId,
    name: DETAIL,
    refresh: 'event',
    isStored: true,
    request: signal => getPlan({ path: { plan_id: planId }, signal }),
  });

/** Stores a plan that another response carried, so that it opens without a request. */
export function cachePlan(plan: PlanDetail): void {
  invalidateResource({ type: 'plan', id: plan.id });
  writeQuery(planQuery(plan.id), plan);
}

export function usePlans() {
  return usePagedResource(plansQuery(), getId);
}

export function usePlan(planId: string) {
  return useResource(planQuery(planId));
}

export function useStopAlternatives(planId: string, stopId: string) {
  const path = { plan_id: planId, stop_id: stopId };
  return useResource(
    defineQuery({
      type: 'plan',
      id: planId,
      name: 'alternatives',
      parameters: stopId,
      refresh: 'manual',
      gcTimeMs: 0,
      request: signal => listStopAlternatives({ path, signal }),
    }),
  );
}

export function useDeletePlan(id: string) {
  return useResourceMutation({
    request: () => deletePlan({ path: { plan_id: id } }),
    // A list shows whether it has a plan.
    changes: [{ type: 'plan', id }, { type: 'list' }],
    onSuccess: () => removeResource(id),
  });
}

export function useCreateListPlan(listId: string) {
  return useResourceMutation({
    request: (dayCount: number) =>
      createListPlan({ path: { list_id: listId }, body: { dayCount } }),
    changes: [{ type: 'list', id: listId }],
    onSuccess: cachePlan,
  });
}

export function useRenamePlan(id: string) {
  return useResourceMutation({
    request: (name: string) =>
      renamePlan({ path: { plan_id: id }, body: { name } }),
    changes: [{ type: 'plan', id }],
    onSuccess: plan => writeQuery(planQuery(id), plan),
  });
}

export function useAddPlanStops(id: string) {
  return useResourceMutation({
    request: (body: StopAddition) =>
      addPlanStops({ path: { plan_id: id }, body }),
    changes: [{ type: 'plan', id }],
    onSuccess: plan => writeQuery(planQuery(id), plan),
  });
}

function sendPlanEdit(planId: string, edit: PlanEdit) {
  const path = { plan_id: planId };
  const getStopPath = (stopId: string) => ({ ...path, stop_id: stopId });
  switch (edit.type) {
    case 'start':
      return setPlanDayStart({
        path,
        body: { dayIndex: edit.dayIndex, startMin: edit.startMin },
      });
    case 'reorder':
      return reorderPlanStops({ path, body: { stopIds: edit.stopIds } });
    case 'remove':
      return removePlanStop({ path: getStopPath(edit.stopId) });
    case 'replace':
      return replacePlanStop({
        path: getStopPath(edit.stopId),
        body: { placeId: edit.place.id },
      });
    case 'move':
      return updatePlanStop({
        path: getStopPath(edit.stopId),
        body: { dayIndex: edit.dayIndex },
      });
    case 'stay':
      return updatePlanStop({
        path: getStopPath(edit.stopId),
        body: { stayMin: edit.stayMin },
      });
  }
}

/** A move and a start time show with the server's answer, which has the new days and times. */
function applyStopEdit(stops: PlanStopDetail[], edit: PlanEdit) {
  const updateStop = (stopId: string, fields: Partial<PlanStopDetail>) =>
    stops.map(stop => (stop.id === stopId ? { ...stop, ...fields } : stop));
  switch (edit.type) {
    case 'start':
    case 'move':
      return stops;
    case 'remove':
      return stops.filter(stop => stop.id !== edit.stopId);
    case 'replace':
      return updateStop(edit.stopId, {
        place: edit.place,
        placeId: edit.place.id,
        isVisited: false,
      });
    case 'stay':
      return updateStop(edit.stopId, { stayMin: edit.stayMin });
    case 'reorder':
      return [...stops].sort(
        (first, second) =>
          edit.stopIds.indexOf(first.id) - edit.stopIds.indexOf(second.id),
      );
  }
}

/** The times stay as they were until the server answers with new ones. */
function previewPlanEdit(plan: PlanDetail, edit: PlanEdit): PlanDetail {
  const days = plan.days
    .map(day => ({
      ...day,
      stops: applyStopEdit(day.stops, edit).map((stop, index) => ({
        ...stop,
        travel: day.stops[index]?.travel ?? null,
        arrivalMin: day.stops[index]?.arrivalMin,
      })),
    }))
    .filter(day => day.stops.length > 0);
  return { ...plan, days: days.map((day, index) => ({ ...day, index })) };
}

export function useEditPlan(id: string) {
  return useOptimisticMutation({
    request: (edit: PlanEdit) => sendPlanEdit(id, edit),
    getPatch: edit =>
      createPatch(createRecordGuard<PlanDetail>(id, 'days'), plan =>
        previewPlanEdit(plan, edit),
      ),
    changes: [{ type: 'plan', id }],
    onSuccess: plan => writeQuery(planQuery(id), plan),
  });
}
