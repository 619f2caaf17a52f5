<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="16" android:translateY="16">
        <path android:fillColor="#FFFFFF" android:pathData="M31,12h2v12h2.5v3l5,6L32,52l-8.5,-19l5,-6v-3H31z" />
    </group>
</vector>
