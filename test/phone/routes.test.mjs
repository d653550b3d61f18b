/** Routes, params and links come from the source, so a new one is covered without an edit here. */
import assert from 'node:assert/strict';

import { testPhone } from './phone.mjs';
import { readRouteSchemas } from './routeParams.mjs';
import { buildSample, OPENAPI } from './samples.mjs';

const ROUTE_SCHEMAS = readRouteSchemas();
const ONBOARDING_STEPS = OPENAPI.components.schemas.OnboardingStep.enum;

/** Opens and leaves each available route that is not in `openedNames`, and adds it. */
async function openRoutes(phone, openedNames, isSparse) {
  const { routeNames, routes } = phone.getNavigation().getState();
  openedNames.add(routes[0].name);
  for (const name of routeNames.filter(
    routeName => !openedNames.has(routeName),
  )) {
    await phone.openRoute(
      name,
      buildSample(ROUTE_SCHEMAS[name], { isSparse }) ?? undefined,
    );
    openedNames.add(name);
    if (phone.getNavigation().getState().routes.length > 1) {
      await phone.goBack();
    }
  }
}

/** Each path of the linking configuration, with the names of the routes that lead to it. */
function listLinks(screens, parentNames = []) {
  return Object.entries(screens).flatMap(([name, config]) => {
    const { path, screens: children } =
      typeof config === 'string' ? { path: config } : config;
    const names = [...parentNames, name];
    return children
      ? listLinks(children, names)
      : path
        ? [{ path, names }]
        : [];
  });
}

function fillPath(path) {
  return path.replace(/:(\w+)\??/g, (_text, name) =>
    name === 'areaId' ? '1_1' : buildSample({ type: 'string' }, { name }),
  );
}

for (const isSparse of [false, true]) {
  testPhone(
    `every route opens with ${isSparse ? 'empty and null' : 'complete'} responses`,
    async phone => {
      const openedNames = new Set();
      await phone.launch();
      await openRoutes(phone, openedNames, isSparse);
      for (const onboardingStep of ONBOARDING_STEPS) {
        phone.device.keychainItem = null;
        phone.api.account.onboardingStep = onboardingStep;
        await phone.signIn();
        await openRoutes(phone, openedNames, isSparse);
      }

      const unopenedNames = Object.keys(ROUTE_SCHEMAS).filter(
        name => !openedNames.has(name),
      );
      assert.ok(
        unopenedNames.length === 0,
        `No state of the session has the routes ${unopenedNames}. Check their guards, or rebuild the bundles`,
      );
    },
    { isSparse },
  );

  testPhone(
    `every link opens with ${isSparse ? 'empty and null' : 'complete'} responses`,
    async phone => {
      await phone.signIn();
      const { prefixes, config } = phone.getLinking();
      const links = listLinks(config.screens);
      assert.ok(links.length > 0, 'the linking configuration has no path');

      for (const { path, names } of links) {
        const url = prefixes[0] + fillPath(path);
        await phone.emit('url', { url });
        const openedNames = phone
          .getNavigation()
          .getState()
          .routes.map(({ name }) => name);
        assert.ok(
          openedNames.includes(names[0]),
          `${url} opened ${openedNames}`,
        );
      }
    },
    { isSparse },
  );
}
