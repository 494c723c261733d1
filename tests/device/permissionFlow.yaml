appId: app.pinwheel.tracker
name: Setup asks for the notification permission, and Today shows a refusal
---
- launchApp:
    clearState: true
    permissions:
      notifications: unset
- runFlow: steps/fillSetup.yaml
- tapOn: Start my routine
- tapOn: Don.t [Aa]llow # system label
- assertVisible: Reminders are off.*
