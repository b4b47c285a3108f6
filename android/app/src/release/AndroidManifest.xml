<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <!-- expo-file-system declares it. Sync needs none: the drive's own app transfers the files. -->
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
