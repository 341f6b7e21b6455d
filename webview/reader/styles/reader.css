@import './frame.css';
@import './defaults.css';
@import './overrides.css';
