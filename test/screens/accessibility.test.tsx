import { screen } from '@testing-library/react-native';
import { buildExample } from '@test/builders/example-project';
import { renderApp } from '@test/support/render-app';
import { readdirSync } from 'node:fs';

const TODAY = '2027-03-10';
const project = buildExample(TODAY);
const { id: assignmentId, taskId, resourceId } = project.assignments[0];
const PARAMS = { projectId: project.id, taskId, resourceId, assignmentId, dependencyId: project.dependencies[0].id };

/** Lists the files of src/app, so that a new route is covered without a change here. */
function listRoutes() {
  return readdirSync('src/app', { recursive: true })
    .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'))
    .map((fileName) => `/${fileName.replace(/\(tabs\)\/|index|\.tsx$/g, '')}`);
}

/** Fills in the parameters that `route` names, and passes the others in the query. */
function buildUrl(route) {
  const queryEntries = Object.entries(PARAMS).filter(([name]) => !route.includes(`[${name}]`));
  return `${route.replace(/\[(\w+)\]/g, (_, name) => PARAMS[name])}?${new URLSearchParams(queryEntries)}`;
}

const getRole = ({ props }) => props.role ?? props.accessibilityRole;
const isInput = ({ type }) => type === 'TextInput';
const isControl = (node) => typeof node.type === 'string' && (isInput(node) || 'onClick' in node.props);
const getText = (node) => (typeof node === 'string' ? node : node.children.map(getText).join(''));

function describeFault(node) {
  const label = node.props['aria-label'] ?? node.props.accessibilityLabel ?? getText(node);
  if (!/[\p{L}\p{N}]/u.test(label)) return [`a ${getRole(node) ?? node.type} has no label`];
  return isInput(node) || getRole(node) ? [] : [`"${label}" has no role`];
}

test.each(listRoutes())('every control on %s has a role and a label', async (route) => {
  await renderApp({ projects: [project], today: TODAY, url: buildUrl(route) });

  const controls = screen.root.findAll((node) => isControl(node) && node.props.accessible !== false);

  expect(screen.queryByText(/is no longer here/)).toBeNull();
  expect(controls).not.toHaveLength(0);
  expect(controls.flatMap(describeFault)).toEqual([]);
});
