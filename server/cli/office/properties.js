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

const pathOfProperty = async (desk, typed) =>
  `/office/properties/${(await desk.property(typed)).id}`;

export default [
  {
    name: 'properties',
    about: 'the places where jobs happen; name one by name or id',
    columns: allColumns,
    commands: {
      list: {
        about: 'list the properties',
        columns: () => columns,
        run: (desk) => desk.list('/office/properties'),
      },
      'show <property>': {
        about: 'show a property with its access details',
        run: (desk, _, property) => desk.property(property),
      },
      add: {
        about: 'add a property',
        needs: basics,
        takes: details,
        run: ({ api }, options) => api.post('/office/properties', bodyOf(options)),
      },
      'add-photo <property> <file>': {
        about: 'add a house photo, a JPEG or PNG',
        run: async (desk, _, property, file) =>
          desk.sendPicture('POST', `${await pathOfProperty(desk, property)}/photos`, file),
      },
      'clear-photos <property>': {
        about: 'remove the house photos',
        run: async (desk, _, property) =>
          desk.api.delete(`${await pathOfProperty(desk, property)}/photos`),
      },
      'edit <property>': {
        about: 'edit a property; an empty value clears a field',
        takes: { ...basics, ...details },
        run: async (desk, options, property) =>
          desk.api.patch(await pathOfProperty(desk, property), bodyOf(options)),
      },
    },
  },
];
