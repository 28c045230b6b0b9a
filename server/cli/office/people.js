import { printTableBelow } from '../output.js';
import { jobColumns } from './jobs.js';

const HELD = ['in_progress', 'accepted', 'pending'];

const maintenance = {
  '--maintenance': 'give access to maintenance tickets',
  '--no-maintenance': 'no access to maintenance tickets',
};

const columns = {
  Id: 'id',
  Name: 'displayName',
  Email: 'email',
  Role: 'role',
  Maintenance: ({ maintenanceEnabled }) => (maintenanceEnabled ? 'on' : 'off'),
  State: 'state',
};

const withInvite = () => ({ ...columns, 'Invite link': 'inviteUrl' });

const terms = ({ email, name, role, maintenance: maintenanceEnabled }) => ({
  email,
  displayName: name,
  role,
  maintenanceEnabled,
});

const membership = ({ membershipId }) => `/office/memberships/${membershipId}`;

async function revoke({ api, list }, { worker }) {
  const revoked = await api.delete(membership(worker));
  const held = HELD.map((status) => list('/office/jobs', { status, assigneeId: worker.id }));
  return { ...revoked, jobs: (await Promise.all(held)).flat() };
}

function printLooseEnds({ jobs, properties }, office) {
  if (properties.length > 0) console.log('\nShe was given the door codes of these. Change them:');
  printTableBelow(properties, { Id: 'id', Property: 'name' });
  if (jobs.length === 0) return console.log('\nShe holds no jobs.');
  console.log('\nShe still holds these jobs. Reassign or cancel them:');
  printTableBelow(jobs, jobColumns(office));
}

const workers = {
  name: 'workers',
  about: 'invite, edit and revoke workers; name one by email, id or whole words of her name',
  columns: () => columns,
  commands: {
    list: { about: 'list the workers', run: (office) => office.list('/office/workers') },
    add: {
      about: 'invite a worker and print the link to send her',
      needs: { '--email <email>': 'she signs in with it', '--name <name>': 'her name' },
      takes: { '--role <role>': 'cleaner (the default) or technician', ...maintenance },
      columns: withInvite,
      run: ({ api }, options) =>
        api.post('/office/workers', terms({ role: 'cleaner', ...options })),
    },
    'edit <worker>': {
      about: 'change her name, role, access to maintenance, or a mistyped email',
      takes: {
        '--name <name>': 'her name',
        '--role <role>': 'cleaner or technician',
        '--email <email>': 'only until she uses her invite; prints a new link',
        ...maintenance,
      },
      columns: withInvite,
      edits: 'worker',
      run: ({ api }, input) => api.patch(membership(input.worker), terms(input)),
    },
    'revoke <worker>': {
      about:
        'end her access to this company, and list the door codes that she had and the jobs that she holds',
      edits: 'worker',
      run: revoke,
      printMore: printLooseEnds,
    },
    'reset <worker>': {
      about: 'end her sessions and password, and print a link that sets a new one',
      columns: () => ({ 'Reset link': 'resetUrl' }),
      run: ({ api }, { worker }) => api.post(`${membership(worker)}/reset`),
    },
  },
};

export const COMPANY_COLUMNS = {
  Id: 'id',
  Name: 'name',
  'Time zone': 'timeZone',
  Currency: 'currency',
  Locale: 'locale',
};

const company = {
  name: 'company',
  about: 'the company itself',
  columns: () => ({ ...COMPANY_COLUMNS, Logo: 'logoUrl' }),
  commands: {
    show: { about: 'show the company', run: (office) => office.company },
    edit: {
      about: 'say how the company writes dates',
      needs: { '--locale <locale>': 'a language and a country, such as pt-BR or en-US' },
      run: ({ api }, changes) => api.patch('/office/company', changes),
    },
    'logo <file>': {
      about: 'set the logo, a JPEG, PNG or WebP',
      run: (office, { file }) => office.sendPicture('PUT', '/office/logo', file),
    },
    'new-key': {
      about: 'replace the office key; the old one stops working',
      columns: () => ({ 'Office key': 'officeKey' }),
      run: ({ api }) => api.post('/office/key'),
    },
  },
};

export default [workers, company];
