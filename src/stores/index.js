// These follow the session or the system from the moment that they run, so none may wait for its first
// use, as other modules do.
import './officeMessages';
import './settingsStore';
import './accountLanguage';
import './draftStore';
import './newsToast';
import './notifications';
import './liveSync';
import './pictureStore';
import './crashReports';
