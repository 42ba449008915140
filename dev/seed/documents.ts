import { randomUUID } from 'node:crypto';

import type { Person } from '../development-api';
import { type Sample, uploadSampleFile } from '../sample-files';
import type { SeedContext, SeedEvent } from './history';

type SampleDocument = {
  title: string;
  sample: Sample;
  fileName: string;
  projectName?: string;
  uploader: Person;
  hoursAgo: number;
};

function listSampleDocuments({ people: { maya, dan, ruth } }: SeedContext): SampleDocument[] {
  return [
    {
      title: 'Site evacuation plan',
      sample: 'pdf',
      fileName: 'Evacuation plan.pdf',
      uploader: ruth,
      hoursAgo: 890,
    },
    {
      title: 'Spending limits and who approves',
      sample: 'pdf',
      fileName: 'Approval policy.pdf',
      uploader: ruth,
      hoursAgo: 700,
    },
    {
      title: 'Autumn inspection findings',
      sample: 'pdf',
      fileName: 'Inspection report.pdf',
      projectName: 'Safety audit',
      uploader: maya,
      hoursAgo: 600,
    },
    {
      title: 'Compressor invoice',
      sample: 'pdf',
      fileName: 'Invoice 20417.pdf',
      projectName: 'Cold store upgrade',
      uploader: maya,
      hoursAgo: 310,
    },
    {
      title: 'Dock 4 lighting layout',
      sample: 'pdf',
      fileName: 'Lighting layout.pdf',
      projectName: 'Dock 4 refit',
      uploader: dan,
      hoursAgo: 200,
    },
    {
      title: 'Dock 3 before the repair',
      sample: 'image',
      fileName: 'Dock 3.jpg',
      projectName: 'Safety audit',
      uploader: maya,
      hoursAgo: 100,
    },
    {
      title: 'Leveller quotes, three suppliers',
      sample: 'pdf',
      fileName: 'Leveller quotes.pdf',
      projectName: 'Safety audit',
      uploader: maya,
      hoursAgo: 30,
    },
    {
      title: 'Carrier rate sheet',
      sample: 'csv',
      fileName: 'Regional lane rates.csv',
      projectName: 'Carrier tender',
      uploader: maya,
      hoursAgo: 4,
    },
  ];
}

async function uploadDocument(
  serverUrl: string,
  { title, sample, fileName, projectName, uploader }: SampleDocument,
): Promise<void> {
  const attachment = await uploadSampleFile(serverUrl, uploader, sample, fileName);
  const projects = await uploader.api.get('/projects/selectable');
  const projectId = projects.items.find(({ name }) => name === projectName)?.id;
  await uploader.api.post('/documents', {
    body: { clientId: randomUUID(), title, attachmentId: attachment.id, projectId },
  });
}

export function listDocumentEvents(context: SeedContext): SeedEvent[] {
  return listSampleDocuments(context).map((document) => ({
    hoursAgo: document.hoursAgo,
    run: () => uploadDocument(context.serverUrl, document),
  }));
}
