import { describeProject, importContent, listTaskRows, matchReason } from '@test/builders/file-exchange';
import {
  buildElement,
  buildP6Xml,
  buildXmlActivity,
  buildXmlRelationship,
  SAMPLE_P6_XML,
  SAMPLE_XER,
} from '@test/builders/primavera-files';

const readProject = (content) => importContent(content).outcomes.keep.project;
const buildProjectElement = (name, id, fields, markup) =>
  buildElement(name, { ObjectId: id, Name: `Plan ${id}`, PlannedStartDate: '2027-01-04T00:00:00', ...fields }, markup);
const PLANNED_DATES = { PlannedStartDate: '2027-01-11T08:00:00', PlannedFinishDate: '2027-01-11T17:00:00' };

test('gives the same project as the XER of that plan', () => {
  const [xmlProject, xerProject] = [SAMPLE_P6_XML, SAMPLE_XER].map(readProject);

  expect(describeProject(xmlProject)).toEqual(describeProject(xerProject));
  expect(xmlProject.options).toEqual(xerProject.options);
});

test('reads a shift that ends on the hour like one that ends on its last minute', () => {
  expect(readProject(SAMPLE_P6_XML.replaceAll('16:59:00', '17:00:00'))).toEqual(readProject(SAMPLE_P6_XML));
});

test('reads a baseline project as a baseline, not as a project to choose', () => {
  const { projectSelection, outcomes } = importContent(
    buildP6Xml(
      buildProjectElement('Project', 1, {}, buildXmlActivity(1)) +
        buildProjectElement(
          'BaselineProject',
          2,
          { OriginalProjectObjectId: 1 },
          buildXmlActivity(8, { Id: 'A1', ...PLANNED_DATES }) + buildXmlActivity(9),
        ),
    ),
  );

  expect(projectSelection.choices).toHaveLength(1);
  expect(outcomes.keep.project.baselines).toMatchObject([{ name: 'Plan 2', tasks: [{ start: '2027-01-11T08:00' }] }]);
});

test('offers no stub of a linked project', () => {
  const stub = buildProjectElement('Project', 2, {}, buildXmlActivity(2)).replace(
    '<Project>',
    '<Project external="true">',
  );
  const content = buildP6Xml(buildProjectElement('Project', 1, {}, buildXmlActivity(1)) + stub);

  expect(importContent(content).projectSelection.choices).toMatchObject([{ key: '1' }]);
});

test('preserves the stored start of an activity whose predecessor is not in the file', () => {
  const link = buildXmlRelationship(7, 1, { PredecessorProjectObjectId: 3, Type: 'Finish to Start' });
  const content = buildP6Xml(buildProjectElement('Project', 1, {}, buildXmlActivity(1, PLANNED_DATES) + link));

  expect(listTaskRows(importContent(content).outcomes.recalculate.project)[0].start).toBe('2027-01-11');
});

test.each([
  ['its end cut off', SAMPLE_P6_XML.slice(0, -30), /damaged or incomplete/],
  ['resources alone', buildP6Xml(buildElement('Resource', { ObjectId: 1 })), /no activities/],
])('refuses a file with %s', (_, content, reason) => {
  expect(() => importContent(content)).toThrow(matchReason(reason));
});
