<!-- assets/logo.svg at 96 dp, centred on the 288 dp canvas of a splash screen icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="192"
    android:viewportHeight="192">
    <group android:translateX="64" android:translateY="64">
        <path
            android:fillColor="@color/logo_background"
            android:pathData="M17,0 h30 a17,17 0 0,1 17,17 v30 a17,17 0 0,1 -17,17 h-30 a17,17 0 0,1 -17,-17 v-30 a17,17 0 0,1 17,-17z" />
        <path
            android:pathData="M9,16 h6 l6,26 h28 l6,-20 H17"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.2" />
        <path android:fillColor="#FF7561" android:pathData="M22.9,32 a3.6,3.6 0 1,0 7.2,0 a3.6,3.6 0 1,0 -7.2,0z" />
        <path android:fillColor="#FFD43B" android:pathData="M31.9,32 a3.6,3.6 0 1,0 7.2,0 a3.6,3.6 0 1,0 -7.2,0z" />
        <path android:fillColor="#6BE39C" android:pathData="M40.9,32 a3.6,3.6 0 1,0 7.2,0 a3.6,3.6 0 1,0 -7.2,0z" />
        <path android:fillColor="#FFFFFF" android:pathData="M22,50 a3,3 0 1,0 6,0 a3,3 0 1,0 -6,0z" />
        <path android:fillColor="#FFFFFF" android:pathData="M42,50 a3,3 0 1,0 6,0 a3,3 0 1,0 -6,0z" />
    </group>
</vector>
