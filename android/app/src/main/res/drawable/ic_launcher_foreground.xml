<!-- The cart of assets/logo.svg, inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.9" android:scaleY="0.9" android:translateX="24.5" android:translateY="24.5">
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
