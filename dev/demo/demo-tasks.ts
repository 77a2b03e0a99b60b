import type { TaskStatus } from '@/domain/tasks/task-rules';

import type { Role } from './demo-logins';
import type { PictureName } from './upload-demo-photo';

/** A step is the assignee's unless `author` says otherwise. */
export type DemoTaskStep = { author?: Role } & (
  | { note: string; pictures?: readonly PictureName[] }
  | { status: TaskStatus; work_description?: string; signoff_name?: string }
);

export type DemoTask = {
  title: string;
  description?: string;
  isService?: boolean;
  assetCode?: string;
  assignee: Role;
  /** In days from today. */
  dueDay?: number;
  createdDay: number;
  steps?: readonly DemoTaskStep[];
};

export const DEMO_TASKS: readonly DemoTask[] = [
  {
    title: 'Replace the projector lamp',
    description: 'The picture is dim and flickers. It is needed for the budget meeting.',
    assetCode: 'A-0004',
    assignee: 'officer',
    dueDay: -1,
    createdDay: -4,
    steps: [
      {
        note: 'The lamp shows 4,900 hours. There is no spare in the IT store.',
        pictures: ['projector', 'label'],
      },
      { author: 'supervisor', note: 'A new lamp is waiting for you at reception.' },
    ],
  },
  {
    title: 'Service the borehole pump',
    description: 'Pressure drops after ten minutes. Check the shaft seal and replace it if worn.',
    isService: true,
    assetCode: 'A-0007',
    assignee: 'officer',
    dueDay: 0,
    createdDay: -2,
    steps: [
      { status: 'in_progress' },
      { note: 'Seal is cracked on the motor side. Fitting a new one now.', pictures: ['pump', 'seal'] },
    ],
  },
  {
    title: 'Fix the paper jam sensor',
    description: 'Tray 2 reports a jam when it is empty.',
    isService: true,
    assetCode: 'A-0006',
    assignee: 'officer',
    dueDay: 0,
    createdDay: -1,
  },
  {
    title: 'Tag the new library chairs',
    description: 'Twelve chairs were delivered to the reading room.',
    assignee: 'officer',
    dueDay: 0,
    createdDay: -2,
  },
  { title: 'Photograph tyre wear', assetCode: 'A-0003', assignee: 'officer', dueDay: 4, createdDay: -3 },
  { title: 'Collect returned tablets', assetCode: 'A-0008', assignee: 'officer', dueDay: 7, createdDay: -1 },
  {
    title: 'Check the radio batteries',
    assetCode: 'A-0009',
    assignee: 'officer',
    dueDay: 2,
    createdDay: -5,
    steps: [{ status: 'in_progress' }, { note: 'Twenty of 36 tested. Three do not hold a charge.' }],
  },
  {
    title: 'Annual generator service',
    description: 'Oil, air filter and spark plug, then a load test.',
    isService: true,
    assetCode: 'A-0002',
    assignee: 'officer',
    dueDay: -2,
    createdDay: -3,
    steps: [
      { status: 'in_progress' },
      { note: 'Running evenly after the service.', pictures: ['generator'] },
      {
        status: 'done',
        work_description:
          'Changed the oil and the air filter, fitted a new spark plug and ran it for 20 minutes at 1.5 kW.',
        signoff_name: 'Thabo Khumalo',
      },
    ],
  },
  {
    title: 'Move the desks out of Room 14',
    assignee: 'officer',
    createdDay: -6,
    steps: [
      { author: 'supervisor', note: 'The painting has been put off until March.' },
      { author: 'supervisor', status: 'cancelled' },
    ],
  },
  { title: 'Relabel the depot store shelves', assignee: 'controller', dueDay: -3, createdDay: -9 },
  {
    title: 'Sharpen the mower blades',
    isService: true,
    assetCode: 'A-0012',
    assignee: 'controller',
    dueDay: -1,
    createdDay: -4,
    steps: [
      { status: 'in_progress' },
      { note: 'One blade is bent and needs replacing.', pictures: ['mower'] },
    ],
  },
  { title: 'Return the spare toner', assignee: 'controller', createdDay: -2, steps: [{ status: 'done' }] },
  { title: 'Review the insurance schedule', assignee: 'supervisor', dueDay: 10, createdDay: -1 },
];
