<!-- The status bar draws only a shape's outline, so the kite is one colour here. -->
<!-- react-native-webrtc looks this file up by name, for the notification that sharing the screen needs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <path android:fillColor="#FFFFFF" android:pathData="M12,1 L21,10 L13,19 L15,23 L9,23 L11,19 L3,10 Z" />
</vector>
