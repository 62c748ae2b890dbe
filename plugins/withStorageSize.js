const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

/** Android's default ceiling of 6 MB is about a year of one class. This reserves no space. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (project) => {
    const others = project.modResults.filter((property) => property.key !== key);
    project.modResults = [...others, { type: 'property', key, value: '1024' }];
    return project;
  });
};
