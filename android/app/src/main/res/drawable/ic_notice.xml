<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:pathData="M5,32a27,27 0,1 0,54 0a27,27 0,1 0,-54 0M32,34L43,20"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="6" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M25,34a7,7 0,1 0,14 0a7,7 0,1 0,-14 0" />
</vector>
