module.exports = {
  ...require('../app.config'),
  platforms: ['web'],
  web: { favicon: '../../assets/icon.png' },
};
