rules_version = '2';

// Only the owner reads or writes. Every key is allowlisted, so no client can write a role, a plan
// or an entitlement. An allowlist may only grow: removing a stored key would refuse every update.
service cloud.firestore {
  match /databases/{database}/documents/users/{uid} {
    function isOwner() {
      return request.auth != null && request.auth.uid == uid;
    }

    function getConfigPath() {
      return /databases/$(database)/documents/users/$(uid)/board/config;
    }

    match /board/config {
      allow read, delete: if isOwner();
      allow create: if isOwner() && isValidConfig(request.resource.data);
      allow update: if isOwner()
        && isValidConfig(request.resource.data)
        && request.resource.data.schemaVersion >= resource.data.schemaVersion;
    }

    // The other documents require config, so that no device recreates those of a deleted account.
    match /board/snapshot {
      allow read, delete: if isOwner();
      allow create, update: if isOwner()
        && isValidSnapshot(request.resource.data)
        && request.resource.data.sourceInstallationId
          == getAfter(getConfigPath()).data.sourceDevice.installationId;
    }

    match /board/wallpaper {
      allow read, delete: if isOwner();
      allow create, update: if isOwner()
        && isValidPhoto(request.resource.data)
        && request.resource.data.photoAssetRef
          == getAfter(getConfigPath()).data.wallpaper.photoAssetRef;
    }

    match /acknowledgements/{installationId} {
      allow read, delete: if isOwner();
      allow create, update: if isOwner()
        && isValidAcknowledgement(request.resource.data)
        && exists(getConfigPath());
    }
  }

  function isText(value, maxLength) {
    return value is string && value.size() <= maxLength;
  }

  function isInteger(value, min, max) {
    return value is int && value >= min && value <= max;
  }

  // Rules cannot iterate, so the apps validate list items when they read them.
  function isList(value, maxLength) {
    return value is list && value.size() <= maxLength;
  }

  function isDate(value) {
    return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
  }

  function isInstant(value) {
    return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9:.]{8,18}Z');
  }

  function isTimeOfDay(value) {
    return value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
  }

  function isValidConfig(config) {
    return config.keys().hasOnly([
        'id', 'schemaVersion', 'updatedAt', 'sourceDevice', 'calendarIds', 'reminderListIds',
        'redactedCalendarIds', 'daysToShow', 'panels', 'rightColumnOrder', 'wallpaper', 'homes',
        'cameraIds', 'accessoryIds', 'clockFormat', 'temperatureUnit', 'nightMode'
      ])
      && config.id == 'current'
      && isInteger(config.schemaVersion, 1, 1000)
      && config.updatedAt == request.time
      && (!('sourceDevice' in config) || isValidSourceDevice(config.sourceDevice))
      && isList(config.calendarIds, 500)
      && isList(config.reminderListIds, 500)
      && isList(config.get('redactedCalendarIds', []), 500)
      && isInteger(config.daysToShow, 1, 14)
      && isValidPanels(config.panels)
      && isList(config.rightColumnOrder, 4)
      && config.rightColumnOrder.hasOnly(['reminders', 'weather', 'cameras', 'home'])
      && isValidWallpaper(config.wallpaper)
      && isList(config.get('homes', []), 10)
      && isList(config.cameraIds, 500)
      && isList(config.accessoryIds, 500)
      && config.get('clockFormat', 'auto') in ['auto', '12h', '24h']
      && config.get('temperatureUnit', 'auto') in ['auto', 'celsius', 'fahrenheit']
      && isValidNightMode(config.get('nightMode', {}));
  }

  function isValidSourceDevice(device) {
    return device.keys().hasOnly(['installationId', 'name'])
      && isText(device.installationId, 64)
      && isText(device.name, 256);
  }

  function isValidPanels(panels) {
    return panels.keys().hasOnly(['agenda', 'reminders', 'weather', 'cameras', 'home'])
      && panels.values().hasOnly([true, false]);
  }

  function isValidWallpaper(wallpaper) {
    return wallpaper.keys().hasOnly([
        'kind', 'photoAssetRef', 'gradientStops', 'angleDeg', 'dim', 'blurPx'
      ])
      && wallpaper.kind in ['photo', 'gradient']
      && isText(wallpaper.get('photoAssetRef', ''), 64)
      && isList(wallpaper.gradientStops, 8)
      && wallpaper.gradientStops.size() >= 2
      && isInteger(wallpaper.angleDeg, 0, 359)
      && wallpaper.dim is number && wallpaper.dim >= 0 && wallpaper.dim <= 0.8
      && isInteger(wallpaper.blurPx, 0, 40);
  }

  function isValidNightMode(nightMode) {
    return nightMode.keys().hasOnly(['enabled', 'startTime', 'endTime'])
      && nightMode.get('enabled', false) is bool
      && isTimeOfDay(nightMode.get('startTime', '00:00'))
      && isTimeOfDay(nightMode.get('endTime', '00:00'));
  }

  function isValidSnapshot(snapshot) {
    return snapshot.keys().hasOnly([
        'id', 'sourceInstallationId', 'generatedAt', 'rangeStart', 'rangeEnd', 'events', 'reminders'
      ])
      && snapshot.id == 'current'
      && isInstant(snapshot.generatedAt)
      && isDate(snapshot.rangeStart)
      && isDate(snapshot.rangeEnd)
      && isList(snapshot.events, 200)
      && isList(snapshot.reminders, 100);
  }

  // 933,336 characters are 700,000 bytes in base64.
  function isValidPhoto(photo) {
    return photo.keys().hasOnly(['photoAssetRef', 'jpegBase64'])
      && isText(photo.jpegBase64, 933336);
  }

  function isValidAcknowledgement(acknowledgement) {
    return acknowledgement.keys().hasOnly([
        'name', 'configUpdatedAt', 'snapshotGeneratedAt', 'updatedAt'
      ])
      && isText(acknowledgement.name, 256)
      && isInstant(acknowledgement.configUpdatedAt)
      && (!('snapshotGeneratedAt' in acknowledgement)
        || isInstant(acknowledgement.snapshotGeneratedAt))
      && acknowledgement.updatedAt == request.time;
  }
}
