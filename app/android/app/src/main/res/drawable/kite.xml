<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="55" android:translateY="51" android:rotation="16" android:scaleX="0.78" android:scaleY="0.78">
        <path android:fillColor="#FFB81F" android:pathData="M0,22 L9,38 L-9,38 Z" />
        <path android:fillColor="#E0217F" android:pathData="M0,-30 L-29,-2 L0,30 Z" />
        <path android:fillColor="#17BEBB" android:pathData="M0,-30 L29,-2 L0,30 Z" />
        <path android:strokeColor="#FFFFFF" android:strokeWidth="1.6" android:pathData="M-29,-2 Q0,-26 29,-2 M0,-30 L0,30" />
    </group>
</vector>
