export const listJobs = ({ from, to }) => ({ path: '/jobs', query: { from, to } });

export const readAccess = (jobId) => ({ path: `/jobs/${jobId}/access` });

export const changeJobStatus = ({ jobId, ...body }) => ({
  method: 'PATCH',
  path: `/jobs/${jobId}/status`,
  body,
});

export const requestRelease = ({ jobId, ...body }) => ({
  method: 'POST',
  path: `/jobs/${jobId}/release-request`,
  body,
});

export const withdrawRelease = (write) => ({ ...requestRelease(write), method: 'DELETE' });
