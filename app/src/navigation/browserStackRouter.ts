import { getFocusedRouteNameFromRoute, type NavigationState, StackRouter } from '@react-navigation/native';

const CHANGED_SECTION = 'changed section';

function changesSection({ routes: [sections, ...opened] }: NavigationState, params?: { screen?: string }) {
  if (!sections || opened.length === 0 || !params?.screen) return false;
  return params.screen !== (getFocusedRouteNameFromRoute(sections) ?? 'Home');
}

/**
 * Going from an opened screen to another section shortens the stack, which React Navigation would take for going
 * back, and erase from the browser's history. It goes by `history` where a state has one, so that is made to grow.
 * The extra entry tells Back to restore the earlier state, since a step of one would be undone by a mere pop.
 */
export const browserStackRouter: typeof StackRouter = (options) => {
  const router = StackRouter(options);
  return {
    ...router,
    getStateForAction(state, action, config) {
      const next = router.getStateForAction(state, action, config);
      if (next?.stale !== false || next === state || action.type === 'RESET') return next;

      const history = state.history ?? state.routes.map(({ key }) => key);
      const earlier =
        action.type === 'POP_TO' && changesSection(state, action.payload.params)
          ? [...history, CHANGED_SECTION]
          : history.slice(0, history.lastIndexOf(CHANGED_SECTION) + 1);
      if (earlier.length === 0) return next;
      return { ...next, history: [...earlier, ...next.routes.map(({ key }) => key)] };
    },
  };
};
