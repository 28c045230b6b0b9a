import { pathOf } from './client.js';

const basics = { '--name <name>': 'the name on her card', '--address <address>': 'for directions' };
const details = {
  '--lat <degrees>': 'latitude, for the map',
  '--lng <degrees>': 'longitude, for the map',
  '--areas <list>': 'rooms for her photos, separated by commas',
  '--access-code <code>': 'the door code',
  '--key-location <text>': 'where the key is',
  '--wifi-name <name>': 'the Wi-Fi network',
  '--wifi-password <password>': 'its password',
};

// What is not a number goes to the server as typed, which names the field.
const degrees = (typed) => {
  if (typed === undefined) return undefined;
  const value = Number(typed.replace(',', '.'));
  return typed.trim() === '' ? null : Number.isNaN(value) ? typed : value;
};

const bodyOf = ({ lat, lng, areas, ...texts }) => ({
  ...texts,
  lat: degrees(lat),
  lng: degrees(lng),
  areas: areas?.split(',').filter((area) => area.trim()),
});

const columns = { Id: 'id', Name: 'name', Address: 'address' };
const allColumns = () => ({
  ...columns,
  Areas: ({ areas }) => areas.join(', '),
  'Door code': 'accessCode',
  Key: 'keyLocation',
  'Wi-Fi name': 'wifiName',
  'Wi-Fi password': 'wifiPassword',
  'House photos': ({ housePhotoUrls }) => housePhotoUrls.join(' '),
});

export default [
  {
    name: 'properties',
    about: 'the places where jobs happen; name one by id or whole words of its name',
    columns: allColumns,
    commands: {
      list: {
        about: 'list the properties',
        columns: () => columns,
        run: (office) => office.list('/office/properties'),
      },
      'show <property>': {
        about: 'show a property with its access details',
        run: (_, { property }) => property,
      },
      add: {
        about: 'add a property',
        needs: basics,
        takes: details,
        run: ({ api }, options) => api.post('/office/properties', bodyOf(options)),
      },
      'add-photo <property> <file>': {
        about: 'add a house photo, a JPEG, PNG or WebP',
        run: (office, { property, file }) =>
          office.sendPicture('POST', `${pathOf('properties', property)}/photos`, file),
      },
      'clear-photos <property>': {
        about: 'remove the house photos',
        edits: 'property',
        run: (office, { property }) =>
          office.api.delete(`${pathOf('properties', property)}/photos`),
      },
      'edit <property>': {
        about: 'edit a property; an empty value clears a field',
        takes: { ...basics, ...details },
        edits: 'property',
        run: (office, { property, ...fields }) =>
          office.api.patch(pathOf('properties', property), bodyOf(fields)),
      },
    },
  },
];
