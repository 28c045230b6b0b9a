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

const terms = ({ name, role, maintenance: maintenanceEnabled }) => ({
  displayName: name,
  role,
  maintenanceEnabled,
});

const membership = async (desk, worker) =>
  `/office/memberships/${(await desk.worker(worker)).membershipId}`;

const workers = {
  name: 'workers',
  about: 'invite, edit and revoke workers; name one by email, name or id',
  columns: () => columns,
  commands: {
    list: { about: 'list the workers', run: (desk) => desk.list('/office/workers') },
    add: {
      about: 'invite a worker and print the link to send her',
      needs: { '--email <email>': 'she signs in with it', '--name <name>': 'her name' },
      takes: { '--role <role>': 'cleaner (the default) or technician', ...maintenance },
      columns: () => ({ ...columns, 'Invite link': 'inviteUrl' }),
      run: ({ api }, options) =>
        api.post('/office/workers', {
          email: options.email,
          ...terms({ role: 'cleaner', ...options }),
        }),
    },
    'edit <worker>': {
      about: 'change her name, role or access to maintenance',
      takes: {
        '--name <name>': 'her name',
        '--role <role>': 'cleaner or technician',
        ...maintenance,
      },
      run: async (desk, options, worker) =>
        desk.api.patch(await membership(desk, worker), terms(options)),
    },
    'revoke <worker>': {
      about: 'end her access to this company',
      run: async (desk, _, worker) => desk.api.delete(await membership(desk, worker)),
    },
    'reset <worker>': {
      about: 'print a link that lets her choose a new password',
      columns: () => ({ 'Reset link': 'resetUrl' }),
      run: async (desk, _, worker) => desk.api.post(`${await membership(desk, worker)}/reset`),
    },
  },
};

const company = {
  name: 'company',
  about: 'the company itself',
  columns: () => ({
    Id: 'id',
    Name: 'name',
    'Time zone': 'timeZone',
    Currency: 'currency',
    Logo: 'logoUrl',
  }),
  commands: {
    show: { about: 'show the company', run: (desk) => desk.company },
    'logo <file>': {
      about: 'set the logo, a JPEG or PNG',
      run: (desk, _, file) => desk.sendPicture('PUT', '/office/logo', file),
    },
    'new-key': {
      about: 'replace the office key; the old one stops working',
      columns: () => ({ 'Office key': 'officeKey' }),
      run: ({ api }) => api.post('/office/key'),
    },
  },
};

export default [workers, company];
