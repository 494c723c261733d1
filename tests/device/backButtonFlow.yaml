appId: app.pinwheel.tracker
name: The back button closes a sheet and a dialog, and asks before it discards input
tags:
  - android
---
- runFlow: steps/startWithRoutine.yaml
- tapOn: More actions for.*
- assertVisible: Skip this one
- back
- assertNotVisible: Skip this one
- tapOn: Log now.*
- inputText: '100'
- hideKeyboard
- back
- assertVisible: Discard your changes.*
- back
- assertNotVisible: Discard your changes.*
- back
- tapOn: Discard
- assertVisible: Log now.*
