import type { RequestType } from '@/api/schema';

export const sampleRequestTypes = {
  repair: {
    name: 'Equipment repair',
    slaHours: 10,
    assignedTeam: 'Maintenance',
    fieldSchema: [
      {
        key: 'location',
        label: 'Location',
        type: 'choice',
        required: true,
        options: ['Gate A', 'Gate B', 'Docks', 'Cold store', 'Yard', 'Office'],
      },
      { key: 'stopsWork', label: 'Stops work', type: 'yes_no', required: true },
      { key: 'symptoms', label: 'What happens', type: 'long_text', required: false },
    ],
  },
  purchase: {
    name: 'Purchase order',
    slaHours: 48,
    assignedTeam: 'Finance',
    fieldSchema: [
      { key: 'supplier', label: 'Supplier', type: 'text', required: true },
      { key: 'quantity', label: 'Quantity', type: 'number', required: true },
      { key: 'neededBy', label: 'Needed by', type: 'date', required: false },
    ],
  },
  dockSlot: {
    name: 'Extra dock slot',
    slaHours: 8,
    assignedTeam: 'Operations',
    fieldSchema: [
      { key: 'carrier', label: 'Carrier', type: 'text', required: true },
      { key: 'tonnes', label: 'Load in tonnes', type: 'number', required: true },
    ],
  },
  access: {
    name: 'Site access',
    slaHours: 24,
    assignedTeam: null,
    fieldSchema: [{ key: 'visitor', label: 'Who needs access', type: 'text', required: true }],
  },
} satisfies Record<string, Omit<RequestType, 'id'>>;

export const sampleRequestSettings = { requestTypes: Object.values(sampleRequestTypes) };
